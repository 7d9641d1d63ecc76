import { PLATE } from '../../src/baseball/bases/bases';
import { editDraft, openDraft, type DraftAction } from '../../src/baseball/scoring/editor/draft';
import type { Game } from '../../src/baseball/scoring/game';
import { logOf } from '../../src/baseball/scoring/log';
import { BATTER } from '../../src/baseball/scoring/runners';
import type { LogEntry } from '../../src/baseball/scoring/state';
import type { RecordedGame, RulingRow } from '../mlb/season';
import { perform } from './scorer';

/** The editor's taps that turn the automatic rulings on a play into the recorded ones. */
function overrides({ moves, appearance }: LogEntry, ruling: RulingRow): DraftAction[] {
  const actions: DraftAction[] = [];
  let rbiMissing = Number(ruling.RBI_CT) - (appearance?.rbi ?? 0);
  for (const { runner: id, from, run } of moves) {
    if (!run) continue;
    const runner = from === PLATE ? BATTER : id;
    const earned = !ruling.UNEARNED_TX.includes(from === PLATE ? 'B' : `${from}`);
    if (earned !== run.earned) actions.push({ type: 'earned', runner, earned });
    if (run.rbi ? rbiMissing < 0 : rbiMissing > 0) {
      actions.push({ type: 'rbi', runner, rbi: !run.rbi });
      rbiMissing -= Math.sign(rbiMissing);
    }
  }
  return actions;
}

/** The scored game with the official scorer's rulings entered wherever they differ. */
export function withRulings(
  game: Game,
  recorded: RecordedGame,
  rulings: readonly RulingRow[] = [],
): Game {
  const plays = logOf(game.state).filter(({ event }) => event.type === 'play');
  return rulings.reduce((ruled, ruling) => {
    const entry = plays[recorded.plays.findIndex(({ EVENT_ID }) => EVENT_ID === ruling.EVENT_ID)];
    const actions = entry ? overrides(entry, ruling) : [];
    const draft = entry && actions.length > 0 && openDraft(ruled.state, entry.event.id);
    return draft
      ? perform(ruled, { type: 'change', event: actions.reduce(editDraft, draft).play })
      : ruled;
  }, game);
}
