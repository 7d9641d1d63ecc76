import { useGameSelector } from '../../state/game';
import { Notice } from '../../ui/Notice';
import { BatterGlance } from '../pitching/BatterGlance';
import { BullpenGlance } from '../pitching/BullpenGlance';
import { PitcherFigures } from '../pitching/PitcherFigures';
import { BattingOrder } from './BattingOrder';
import { LiveAdvice } from './LiveAdvice';
import { paneSubject } from './pane-subject';
import type { Briefing } from './use-briefing';

export function PaneContent({ briefing }: { briefing: Briefing }) {
  const subject = useGameSelector(({ state }) => paneSubject(state));
  return (
    <>
      {briefing.hasFailed && (
        <Notice
          tone="bad"
          text="Earlier games could not be read, so records and rest count only this one. Reopen the game to try again."
        />
      )}
      {subject === 'advice' && <LiveAdvice briefing={briefing} />}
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
          <BullpenGlance />
        </>
      )}
    </>
  );
}
