import { counted } from '../../baseball/format';
import { countConflictingPlays } from '../../baseball/report/play-by-play';
import { useOpenGame } from '../../state/game';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStack } from '../navigation/routes';

/** Why the figures below may not be the game's last word. */
export function ReportNotices({ onOpenPlays }: { onOpenPlays: () => void }) {
  const stack = useStack();
  const { id: gameId, state } = useOpenGame();
  const unfit = counted(countConflictingPlays(state), 'play needs', 'plays need');

  return (
    <>
      {state.conflicts.length > 0 && (
        <Notice tone="warning" text={`${unfit} repair, so these numbers may be wrong.`}>
          <Button label="Repair plays" onPress={onOpenPlays} />
        </Notice>
      )}
      {state.status !== 'final' && (
        <Notice text="This game is not over. The report shows it so far.">
          <Button
            label="Go to the game"
            onPress={() => stack.navigate('Live', { gameId }, { pop: true })}
          />
        </Notice>
      )}
    </>
  );
}
