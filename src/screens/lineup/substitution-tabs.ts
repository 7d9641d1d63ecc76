import { baseName } from '../../baseball/bases/names';
import { needsPitcher } from '../../baseball/scoring/eligibility';
import type { GameState, NameOf, Runner } from '../../baseball/scoring/state';
import type { Side } from '../../baseball/vocabulary';

/** `title` is unique, and serves as the tab's key. */
export type SubstitutionTab = { title: string; detail: string } & (
  | { type: 'batter' | 'pitcher' }
  | { type: 'runner'; runner: Runner }
  | { type: 'lineup'; side: Side }
);

const createBatterTab = ({ batter, battingSide }: GameState, getName: NameOf): SubstitutionTab => ({
  type: 'batter',
  title: battingSide === 'us' ? 'Our batter' : 'Their batter',
  detail: batter ? getName(batter) : 'Empty slot',
});

const createPitcherTab = (
  { pitcher, battingSide }: GameState,
  getName: NameOf,
): SubstitutionTab => ({
  type: 'pitcher',
  title: battingSide === 'us' ? 'Their pitcher' : 'Our pitcher',
  detail: getName(pitcher),
});

const createRunnerTab = (runner: Runner, getName: NameOf): SubstitutionTab => ({
  type: 'runner',
  runner,
  title: `Runner on ${baseName(runner.base)}`,
  detail: getName(runner.player),
});

export function listTabs(
  state: GameState,
  getName: NameOf,
  teamNames: Record<Side, string>,
): SubstitutionTab[] {
  return [
    createBatterTab(state, getName),
    createPitcherTab(state, getName),
    ...state.runners.map((runner) => createRunnerTab(runner, getName)).reverse(),
    { type: 'lineup', side: 'us', title: 'Our lineup', detail: teamNames.us },
    { type: 'lineup', side: 'them', title: 'Their lineup', detail: teamNames.them },
  ];
}

/** Our own batter or pitcher, unless the opponent is in the field without a pitcher. */
export function getInitialTab(state: GameState, getName: NameOf): SubstitutionTab {
  const isPitcherLikely = state.battingSide === 'them' || needsPitcher(state, 'them');
  return isPitcherLikely && state.batter !== null
    ? createPitcherTab(state, getName)
    : createBatterTab(state, getName);
}
