import { baseName } from '../../baseball/bases/names';
import {
  getPlayerOnBase,
  listPreviousBatters,
  setBaseRunner,
  type BaseRunner,
} from '../../baseball/corrections/base-runners';
import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import { slotOf } from '../../baseball/scoring/lineup';
import type { Base, PlayerId } from '../../baseball/vocabulary';
import { useNameOf } from '../../state/players';
import type { Choice } from '../../ui/ChoiceSheet';
import { Select } from '../../ui/Select';
import { useSideRoster } from '../lineup/use-side-roster';
import { useEditedGame } from '../lineup/edited-game';

const EMPTY_BASE: Choice<PlayerId | null> = { value: null, label: 'Empty' };

interface RunnerSelectProps {
  base: Base;
  runners: readonly BaseRunner[];
  /** A tiebreak base can be neither empty nor given to the batter. */
  isTiebreak?: boolean;
  onChange: (runners: BaseRunner[]) => void;
}

/** Selects the runner on `base`. Lists current runners, then previous batters, then the bench. */
export function RunnerSelect({ base, runners, isTiebreak = false, onChange }: RunnerSelectProps) {
  const { state } = useEditedGame();
  const getName = useNameOf(fullName);
  const roster = useSideRoster(state.battingSide);
  const currentRunners = state.runners.map(({ player }) => player);
  const players = new Set([...currentRunners, ...listPreviousBatters(state), ...roster]);

  function describePlayer(player: PlayerId): string {
    const runner = runners.find((candidate) => candidate.player === player);
    if (runner) return `On ${baseName(runner.base)}`;
    if (player === state.batter) return 'At bat';
    const slot = slotOf(state.teams[state.battingSide], player);
    return slot === null ? 'Not in the order' : `Batting ${ordinal(slot + 1)}`;
  }

  const choices = [...players].map((player) => ({
    value: player,
    label: getName(player),
    detail: describePlayer(player),
  }));
  const batterChoices = choices.filter(({ value }) => value === state.batter);
  const otherChoices = choices.filter(({ value }) => value !== state.batter);

  return (
    <Select
      label={`Runner on ${baseName(base)}`}
      choices={isTiebreak ? otherChoices : [EMPTY_BASE, ...batterChoices, ...otherChoices]}
      value={getPlayerOnBase(runners, base)}
      onChange={(player) => onChange(setBaseRunner(runners, base, player))}
    />
  );
}
