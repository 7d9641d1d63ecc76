import { useState } from 'react';
import { OUTCOME_NAMES } from '../../baseball/report/calls';
import type { EventOf } from '../../baseball/scoring/events';
import type { GameState } from '../../baseball/scoring/state';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import { TACTICS, type PlayerId, type Tactic } from '../../baseball/vocabulary';
import { useGameCommands } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { namedOptions, Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { useStateBefore } from './use-state-before';

type CallEvent = EventOf<'call'>;

const RUNNER_TACTICS: readonly Tactic[] = ['steal', 'delayedSteal', 'doubleSteal', 'runAndHit'];

/** The players on whose record `tactic` can go, lead runner first. */
function listPlayers({ runners, batter }: GameState, tactic: Tactic): PlayerId[] {
  if (RUNNER_TACTICS.includes(tactic)) return runners.map(({ player }) => player);
  return batter && tactic !== 'pinchHitter' ? [batter] : [];
}

function replaceTactic(state: GameState, call: CallEvent, tactic: Tactic): CallEvent {
  if (tactic === call.tactic) return call;
  const [player = call.player] = listPlayers(state, tactic);
  // `successChance` was stored for the original tactic only.
  return { ...call, tactic, player, shown: { ...call.shown, successChance: null } };
}

/** Edits the tactic, player and outcome of a call. The stored shares and gains are never edited. */
export function CallEditor({ event, onClose }: { event: CallEvent; onClose: () => void }) {
  const nameOf = useNameOf();
  const { apply } = useGameCommands();
  const { state, description } = useStateBefore(event.id);
  const [draft, setDraft] = useState(event);
  const tactics = TACTICS.filter(
    (tactic) =>
      tactic === event.tactic ||
      (tactic in event.shown.tactics && listPlayers(state, tactic).length > 0),
  );
  const players = [...new Set([...listPlayers(state, draft.tactic), draft.player])];

  async function saveCall() {
    const { ok } = await apply({ type: 'change', event: draft });
    if (ok) onClose();
  }

  return (
    <Sheet
      title="Edit call"
      subtitle={description}
      size="small"
      onClose={onClose}
      footer={<Button label="Save call" icon="check" kind="primary" onPress={saveCall} />}
    >
      <Select
        label="Tactic"
        choices={tactics.map((value) => ({ value, label: TACTIC_NAMES[value] }))}
        value={draft.tactic}
        onChange={(tactic) =>
          setDraft({ ...replaceTactic(state, event, tactic), outcome: draft.outcome })
        }
      />
      {players.length > 1 && (
        <Select
          label="Player"
          choices={players.map((value) => ({ value, label: nameOf(value) }))}
          value={draft.player}
          onChange={(player) => setDraft({ ...draft, player })}
        />
      )}
      <Field label="Outcome">
        <Segmented
          label="Outcome"
          options={namedOptions(OUTCOME_NAMES)}
          value={draft.outcome}
          onChange={(outcome) => setDraft({ ...draft, outcome })}
        />
      </Field>
    </Sheet>
  );
}
