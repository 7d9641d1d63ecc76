import { fullName } from '../../baseball/player-names';
import type { Report } from '../../baseball/report/report';
import { pitchingDay } from '../../baseball/report/words';
import { decisionsOf, type Decisions } from '../../baseball/stats/decisions';
import { otherSide, type PlayerId, type Side } from '../../baseball/vocabulary';
import { useGameCommands, useOpenGame } from '../../state/game';
import { Button } from '../../ui/Button';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';

const NOBODY = { value: null, label: 'Nobody' };

/** The rules propose the win, the loss and the save. The scorer has the last word. */
export function DecisionsSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  const { state } = useOpenGame();
  const { apply } = useGameCommands();
  const standing = decisionsOf(state);
  const { winner, teams } = report;
  if (!winner) return null;

  function select(label: string, kind: keyof Decisions, side: Side) {
    const unruled = { ...state.decisions, [kind]: undefined };
    const proposed = decisionsOf(state, unruled)[kind];
    const choices = teams[side].pitchers
      .filter(({ player }) => kind !== 'save' || player !== standing.win)
      .map((pitcher) => ({
        value: pitcher.player,
        label: fullName(pitcher),
        detail: pitchingDay(pitcher.line),
      }));
    const choose = (player: PlayerId | null) =>
      player !== standing[kind] &&
      apply({
        type: 'decide',
        decisions: player === proposed ? unruled : { ...unruled, [kind]: player },
      });

    return (
      <Select
        label={label}
        hint={`By the rules: ${(choices.find(({ value }) => value === proposed) ?? NOBODY).label}`}
        choices={[...choices, NOBODY]}
        value={standing[kind]}
        onChange={choose}
      />
    );
  }

  return (
    <Sheet
      title="Win, loss and save"
      size="small"
      onClose={onClose}
      footer={<Button label="Done" kind="primary" onPress={onClose} />}
    >
      {select('Win', 'win', winner)}
      {select('Loss', 'loss', otherSide(winner))}
      {select('Save', 'save', winner)}
    </Sheet>
  );
}
