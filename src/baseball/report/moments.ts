import { halfInningName } from '../format';
import type { GameState, LogEntry } from '../scoring/state';
import type { WinPoint } from './win-flow';
import { scoreName, situationName } from './words';

interface Telling {
  /** "Bottom 9th" */
  when: string;
  /** Before the play: "Bottom 9th · 1 out · Runner on 2nd". */
  situation: string;
  play: string;
  /** After the play: "We lead 3–2". */
  score: string;
}

/** A point of the chart, with its place there and what to say of it. */
export type Moment = WinPoint & Telling & { index: number };

const OPENING: Telling = {
  when: 'Start',
  situation: 'Before the first pitch',
  play: 'Play ball',
  score: scoreName({ us: 0, them: 0 }),
};

interface Sources {
  state: GameState;
  headline: string;
  describe: (entry: LogEntry) => string;
}

export function momentsOf(
  flow: readonly WinPoint[],
  { state, headline, describe }: Sources,
): Moment[] {
  const scoreDecided = state.ending !== null && state.ending.reason !== 'forfeit';

  function tell({ entry }: WinPoint, index: number): Telling {
    if (index === 0) return OPENING;
    const score = scoreName((entry ?? state).score, scoreDecided && index === flow.length - 1);
    if (!entry) return { when: 'End', situation: 'End of the game', play: headline, score };
    const { before } = entry;
    return {
      when: halfInningName(before),
      situation: situationName(before),
      play: describe(entry),
      score,
    };
  }

  return flow.map((point, index) => ({ ...point, ...tell(point, index), index }));
}
