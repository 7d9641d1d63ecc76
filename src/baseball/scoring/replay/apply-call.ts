import { HOME, OUT, PLATE } from '../../bases/bases';
import type { PlayerId, Tactic } from '../../vocabulary';
import type { EventOf } from '../events';
import { hitBases, isAward } from '../results';
import type { AppliedMove, GameState, LogEntry, TacticCall } from '../state';

const STEALS: readonly Tactic[] = ['steal', 'delayedSteal', 'doubleSteal'];
/** The runner goes with the pitch, so a throw on him settles the call. */
const SENDS_RUNNER: readonly Tactic[] = [...STEALS, 'hitAndRun', 'runAndHit', 'squeeze'];

const isTry = ({ cause }: AppliedMove) =>
  cause === 'steal' || cause === 'caughtStealing' || cause === 'pickoff';

function settles({ tactic }: TacticCall, { appearance, moves }: LogEntry): boolean {
  if (appearance) return true;
  if (STEALS.includes(tactic)) return moves.length > 0;
  return SENDS_RUNNER.includes(tactic) && moves.some(isTry);
}

/** Whether the play did what the tactic is for. Null if it was never put to the test. */
function worked(tactic: Tactic, { appearance, moves }: LogEntry): boolean | null {
  const runners = moves.filter(({ from }) => from !== PLATE);
  const lostRunner = runners.some(({ to }) => to === OUT);
  const movedUp = !lostRunner && runners.some(({ from, to }) => to > from);
  const scored = runners.some(({ to }) => to === HOME);
  const isHit = appearance !== null && hitBases(appearance.result) > 0;
  const reached = isHit || moves.every(({ to }) => to !== OUT);

  if (STEALS.includes(tactic)) return runners.some(isTry) || !appearance ? movedUp : null;
  if (tactic === 'swingAway' || tactic === 'pinchHitter') return reached || (scored && !lostRunner);
  if (appearance && isAward(appearance.result)) return null;
  if (tactic === 'squeeze' || tactic === 'sacrificeFly') return scored;
  return tactic === 'safetyBunt' ? reached : movedUp;
}

/** The calls still waiting for their play. They are always the latest few. */
function openCalls({ calls }: GameState): TacticCall[] {
  const open: TacticCall[] = [];
  const latest = calls.at(-1);
  for (let index = calls.length - 1; index >= 0; index--) {
    const call = calls[index];
    if (!call || (!call.isOpen && call.batter !== latest?.batter)) break;
    if (call.isOpen) open.push(call);
  }
  return open;
}

export function closeCalls(state: GameState): void {
  for (const call of openCalls(state)) call.isOpen = false;
}

export function applyCall(state: GameState, event: EventOf<'call'>, entry: LogEntry): void {
  // A new sign takes the last one off. A pinch hitter who has come in stays in.
  for (const call of openCalls(state)) {
    call.isOpen = call.tactic === 'pinchHitter' && call.player === entry.batter;
  }
  const { id, tactic, player, shown, outcome } = event;
  state.calls.push({
    id,
    side: entry.battingSide,
    tactic,
    player,
    batter: entry.batter,
    situation: entry.before,
    shown,
    isOpen: true,
    settledBy: null,
    likely: null,
    outcome,
  });
}

/** Credits the open calls of `replacedPlayer`, and a pinch-hitter call for him, to `substitute`. */
export function transferCalls(state: GameState, replacedPlayer: PlayerId, substitute: PlayerId) {
  for (const call of openCalls(state)) {
    const isPinchHit = call.tactic === 'pinchHitter' && call.batter === replacedPlayer;
    if (isPinchHit || call.player === replacedPlayer) call.player = substitute;
  }
}

export function settleCalls(state: GameState, play: LogEntry): void {
  for (const call of openCalls(state)) {
    if (!settles(call, play)) continue;
    const neverCameIn = call.tactic === 'pinchHitter' && call.player !== play.batter;
    const success = neverCameIn ? null : worked(call.tactic, play);
    call.isOpen = false;
    call.settledBy = play.event.id;
    if (success !== null) call.likely = success ? 'success' : 'fail';
  }
}
