import { BASE_MASKS, HOME, occupiedBases, OUT } from '../../src/baseball/bases/bases';
import type { Play } from '../../src/baseball/scoring/events';
import { playOf, type Outcome } from '../../src/baseball/scoring/plays/outcome';
import { FORCING_RESULTS } from '../../src/baseball/scoring/plays/play-out';
import { playProblem } from '../../src/baseball/scoring/plays/problem';
import { impliesError, moveOf, type Scene } from '../../src/baseball/scoring/plays/scene';
import { baseOutKey, resultOf } from '../../src/baseball/scoring/propose/likely-plays';
import type { OutcomeTable, PlayPad } from '../../src/baseball/scoring/propose/likely-plays';
import { baseOutRefusal } from '../../src/baseball/scoring/propose/pad-refusal';
import { hitBases, RESULTS } from '../../src/baseball/scoring/results';
import { BATTER } from '../../src/baseball/scoring/runners';
import { readTable, seasonDir } from '../mlb/files';
import type { PlayRow } from '../mlb/season';
import { movesThatMatter, outcomeOf, seenPlays } from '../mlb/seen-play';
import { plausibleMoves } from './plausible-outcomes';

const FILE = 'src/baseball/scoring/data/runner-outcomes.json';
const PADS: PlayPad[] = [...RESULTS, 'droppedThird'];

/** The default, and three corrections. */
const OUTCOMES_KEPT = 4;
/** An outcome seen only once ranks below those that baseball sense suggests. */
const FEWEST_SIGHTINGS = 2;
/** The majors use these for freak plays, and a coach for ordinary ones. */
const UNFITTED: readonly PlayPad[] = ['advance', 'runnerOut'];

type Sightings = Map<string, Map<Outcome, number>>;

function countSightings(seasons: readonly number[]): Sightings {
  const sightings: Sightings = new Map();
  for (const season of seasons) {
    for (const row of readTable<keyof PlayRow>(seasonDir(season), 'plays')) {
      const [seen] = seenPlays(row);
      if (!seen) continue;
      const { result, outcome } = seen;
      const key =
        result + baseOutKey({ bases: Number(row.START_BASES_CD), outs: Number(row.OUTS_CT) });
      const counts = sightings.get(key) ?? new Map<Outcome, number>();
      sightings.set(key, counts.set(outcome, (counts.get(outcome) ?? 0) + 1));
    }
  }
  return sightings;
}

function sceneWith(bases: number, outs: number): Scene {
  const runner = { player: 'runner', slot: 0, pitcher: 'pitcher' };
  return {
    situation: { innings: 9, inning: 1, half: 'top', outs, bases, balls: 0, strikes: 0, lead: 0 },
    runners: occupiedBases(bases).map((base) => ({ ...runner, id: `r${base}`, base })),
    batter: 'batter',
  };
}

/** Whether the play can happen, with nothing after the batter has made the third out at first. */
function fits(scene: Scene, play: Play): boolean {
  const batterEndsHalf =
    scene.situation.outs === 2 && moveOf(play, BATTER)?.to === OUT && hitBases(play.result) === 0;
  const scoresOnForce = play.runsBeforeOut && FORCING_RESULTS.includes(play.result);
  const overthrownAtHome = play.moves.some(
    ({ runner, to, cause, misplay }) =>
      runner === 'r3' && to === HOME && cause === 'steal' && misplay,
  );
  const isMoot = (batterEndsHalf && play.moves.length > 1) || scoresOnForce || overthrownAtHome;
  const reachesOnStrikeout = play.result === 'strikeout' && moveOf(play, BATTER)?.to !== OUT;
  if (reachesOnStrikeout && baseOutRefusal(scene.situation, 'droppedThird')) return false;
  return !isMoot && !playProblem(scene, play);
}

function likeliestOutcomes(pad: PlayPad, scene: Scene, sightings: Sightings): Outcome[] {
  const { bases, outs } = scene.situation;
  const result = resultOf(pad);
  const counts = UNFITTED.includes(pad) ? [] : sightings.get(pad + baseOutKey(scene.situation));
  const seen = [...(counts ?? [])]
    .filter(([, count]) => count >= FEWEST_SIGHTINGS)
    .sort(([, a], [, b]) => b - a)
    .map(([outcome]) => outcome);
  const plausible = plausibleMoves(pad, bases).map((moves) =>
    outcomeOf(
      result,
      movesThatMatter(moves, outs).sort((a, b) => b.from - a.from),
    ),
  );
  const play = (outcome: Outcome) => playOf(scene, result, outcome);
  const ranked = [...new Set([...seen, ...plausible])].filter((outcome) =>
    fits(scene, play(outcome)),
  );
  // One tap never charges an error that its pad does not name.
  const clean = ranked.filter(
    (outcome) => !play(outcome).errors || impliesError({ result, moves: [] }),
  );
  return [...new Set([...clean.slice(0, 1), ...ranked])].slice(0, OUTCOMES_KEPT);
}

/** The likeliest outcomes of every pad, in every base-out state where it applies. */
export function runnerOutcomeFiles(seasons: readonly number[]): Record<string, OutcomeTable> {
  const sightings = countSightings(seasons);
  const scenes = BASE_MASKS.flatMap((bases) => [0, 1, 2].map((outs) => sceneWith(bases, outs)));
  const byState = (pad: PlayPad) =>
    Object.fromEntries(
      scenes
        .filter(({ situation }) => !baseOutRefusal(situation, pad))
        .map((scene) => [baseOutKey(scene.situation), likeliestOutcomes(pad, scene, sightings)]),
    );
  return { [FILE]: Object.fromEntries(PADS.map((pad) => [pad, byState(pad)])) };
}
