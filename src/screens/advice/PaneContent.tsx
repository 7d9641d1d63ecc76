import { useGameSelector } from '../../state/game';
import { Notice } from '../../ui/Notice';
import { BatterGlance } from '../pitching/BatterGlance';
import { BullpenGlance } from '../pitching/BullpenGlance';
import { PitcherFigures } from '../pitching/PitcherFigures';
import { BattingOrder } from './BattingOrder';
import { LiveAdvice, type LiveAdviceProps } from './LiveAdvice';
import { paneSubject } from './pane-subject';

export function PaneContent({ briefing, isLarge, onDone }: LiveAdviceProps) {
  const subject = useGameSelector(({ state }) => paneSubject(state));
  return (
    <>
      {briefing.hasFailed && (
        <Notice
          tone="bad"
          text="Earlier games could not be read, so records and rest count only this one. Reopen the game to try again."
        />
      )}
      {subject === 'advice' && <LiveAdvice briefing={briefing} isLarge={isLarge} onDone={onDone} />}
      {subject === 'battingOrder' && (
        <>
          <PitcherFigures side="them" {...briefing} />
          <BattingOrder />
        </>
      )}
      {subject === 'ourPitcher' && (
        <>
          <PitcherFigures side="us" {...briefing} />
          <BatterGlance career={briefing.career} />
          {!briefing.hasFailed && (
            <BullpenGlance season={briefing.season} workloads={briefing.workloads.us} />
          )}
        </>
      )}
    </>
  );
}
