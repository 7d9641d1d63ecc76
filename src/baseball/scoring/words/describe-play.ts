import { OUT, PLATE } from '../../bases/bases';
import type { FieldPosition } from '../../vocabulary';
import type { Play } from '../events';
import { PAD_NAMES } from '../pads';
import { impliesError } from '../plays/scene';
import { hitBases, isAward, isBatterResult, usualCause } from '../results';
import type { BatterResult, Result } from '../results';
import type { AppliedMove, LogEntry, NameOf } from '../state';
import { movePhrase } from './moves';

const VERBS: Record<BatterResult, string> = {
  single: 'singles',
  double: 'doubles',
  triple: 'triples',
  homeRun: 'homers',
  walk: 'walks',
  intentionalWalk: 'is walked intentionally',
  hitByPitch: 'is hit by a pitch',
  strikeout: 'strikes out',
  groundOut: 'grounds out',
  flyOut: 'flies out',
  lineOut: 'lines out',
  doublePlay: 'hits into a double play',
  triplePlay: 'hits into a triple play',
  fieldersChoice: 'hits into a fielder’s choice',
  sacrificeBunt: 'lays down a sacrifice bunt',
  sacrificeFly: 'hits a sacrifice fly',
  error: 'reaches on an error',
  interference: 'reaches on catcher’s interference',
  batterInterference: 'is called for interference',
};

const FIELDERS: Record<FieldPosition, string> = {
  P: 'the pitcher',
  C: 'the catcher',
  '1B': 'first',
  '2B': 'second',
  '3B': 'third',
  SS: 'short',
  LF: 'left',
  CF: 'center',
  RF: 'right',
};

/** Runner plays that the runners' own phrases tell in full. */
const SELF_EVIDENT: readonly Result[] = [
  'steal',
  'caughtStealing',
  'advance',
  'runnerOut',
  'runScored',
];

function headline({ result, fielder, bunt }: Play, batter: string): string {
  if (!isBatterResult(result)) return PAD_NAMES[result];
  const words = [batter, VERBS[result]];
  if (bunt && result !== 'sacrificeBunt') words.push('on a bunt');
  if (fielder) words.push(result === 'error' ? `(${fielder})` : `to ${FIELDERS[fielder]}`);
  return words.join(' ');
}

/** Whether the result's verb already says where the batter ended. */
function goesWithoutSaying({ result }: Play, { from, to, cause, misplay }: AppliedMove): boolean {
  const reaches = isAward(result) || result === 'error' || result === 'fieldersChoice';
  return from === PLATE && to === (reaches ? 1 : hitBases(result)) && cause === 'play' && !misplay;
}

/** One wild pitch or passed ball moves every runner, so only the first phrase names it. */
const repeatsCause = ({ cause }: AppliedMove, previousMove: AppliedMove | undefined) =>
  (cause === 'wildPitch' || cause === 'passedBall') && cause === previousMove?.cause;

/** "Ito singles to left. Mori scores, Abe to 3rd" */
export function describePlay(entry: LogEntry, play: Play, nameOf: NameOf): string {
  const batter =
    entry.appearance?.batter ?? (entry.event.frame === frameOf(entry) ? entry.batter : null);
  const running = entry.moves
    .filter((move) => !goesWithoutSaying(play, move))
    .map((move, index, moves) => {
      const statedCause = repeatsCause(move, moves[index - 1])
        ? move.cause
        : usualCause(play.result);
      return `${nameOf(move.player)} ${movePhrase(move, statedCause)}`;
    })
    .join(', ');
  const isPickedOff = play.result === 'pickoff' && entry.moves.some(({ to }) => to === OUT);
  const needsHeadline = !running || !(SELF_EVIDENT.includes(play.result) || isPickedOff);
  const { errors = 0 } = play;
  return [
    needsHeadline && headline(play, batter ? nameOf(batter) : 'The batter'),
    running,
    errors > Number(impliesError(play)) &&
      `${errors === 1 ? 'An error' : `${errors} errors`} on the play`,
  ]
    .filter(Boolean)
    .join('. ');
}

const frameOf = ({ before }: LogEntry) =>
  2 * (before.inning - 1) + Number(before.half === 'bottom');
