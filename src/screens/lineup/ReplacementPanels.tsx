import { useState } from 'react';
import { ordinal } from '../../baseball/format';
import type { Runner } from '../../baseball/scoring/state';
import { isCourtesyRunnerLikely } from '../../baseball/substitutions/candidates';
import { createLineupDraft } from '../../baseball/substitutions/lineup-draft';
import { otherSide, type Situation } from '../../baseball/vocabulary';
import { useNameOf } from '../../state/players';
import { namedOptions, Segmented } from '../../ui/Segmented';
import { useTeamName } from '../live/team-names';
import { useEditedGame } from './edited-game';
import type { PanelProps } from './panel-props';
import { PanelHeading } from './PanelHeading';
import { PlayerPicker } from './PlayerPicker';

const getEntryHint = ({ balls, strikes }: Situation) =>
  balls + strikes === 0 ? 'Tap who comes in.' : `Tap who takes over the ${balls}–${strikes} count.`;

export function BatterPanel({ onSubmit }: PanelProps) {
  const { state } = useEditedGame();
  const getName = useNameOf();
  const side = state.battingSide;
  const teamName = useTeamName(side);
  const team = state.teams[side];
  const title = state.batter
    ? `Pinch hitter for ${getName(state.batter)}`
    : `Batter for the empty ${ordinal(team.dueUp + 1)} slot`;
  return (
    <PlayerPicker
      side={side}
      role={{ as: 'batter', slot: team.dueUp }}
      lineup={createLineupDraft(team)}
      includesBatters={false}
      onChoose={(player, violation) => onSubmit({ type: 'pinchHit', player }, violation)}
    >
      <PanelHeading title={title} hint={`${teamName} · ${getEntryHint(state.situation)}`} />
    </PlayerPicker>
  );
}

export function PitcherPanel({ onSubmit }: PanelProps) {
  const { state } = useEditedGame();
  const getName = useNameOf();
  const side = otherSide(state.battingSide);
  const teamName = useTeamName(side);
  return (
    <PlayerPicker
      side={side}
      role={{ as: 'pitcher' }}
      lineup={createLineupDraft(state.teams[side])}
      includesBatters
      onChoose={(player, violation) => onSubmit({ type: 'changePitcher', side, player }, violation)}
    >
      <PanelHeading
        title={`New pitcher for ${getName(state.pitcher)}`}
        hint={`${teamName} · ${getEntryHint(state.situation)}`}
      />
    </PlayerPicker>
  );
}

const RUNNER_TYPE_NAMES = { pinchRun: 'Pinch runner', courtesyRun: 'Courtesy runner' };

export function RunnerPanel({ runner, onSubmit }: PanelProps & { runner: Runner }) {
  const { state } = useEditedGame();
  const runnerName = useNameOf()(runner.player);
  const side = state.battingSide;
  const teamName = useTeamName(side);
  const [type, setType] = useState<keyof typeof RUNNER_TYPE_NAMES>(
    isCourtesyRunnerLikely(state, runner) ? 'courtesyRun' : 'pinchRun',
  );
  const isCourtesy = type === 'courtesyRun';
  const effect = isCourtesy
    ? 'The lineup stays as it is.'
    : `The new runner bats ${ordinal(runner.slot + 1)}.`;
  return (
    <PlayerPicker
      side={side}
      role={isCourtesy ? { as: 'courtesyRunner' } : { as: 'batter', slot: runner.slot }}
      lineup={createLineupDraft(state.teams[side])}
      includesBatters={isCourtesy}
      onChoose={(player, violation) => onSubmit({ type, base: runner.base, player }, violation)}
    >
      <Segmented
        label="Kind of runner"
        options={namedOptions(RUNNER_TYPE_NAMES)}
        value={type}
        onChange={setType}
      />
      <PanelHeading
        title={`${RUNNER_TYPE_NAMES[type]} for ${runnerName}`}
        hint={`${teamName} · ${effect}`}
      />
    </PlayerPicker>
  );
}
