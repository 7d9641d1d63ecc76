import type { GameSummary } from '../stats/summary';

export type GameResult = Pick<GameSummary, 'status' | 'ending' | 'score'>;

/** Our side of some finished games. */
interface Standing {
  wins: number;
  losses: number;
  ties: number;
  runsFor: number;
  runsAgainst: number;
}

/** The winner is the ending's, not the score's: a forfeit can go against the team that led. */
export function standingOf(games: readonly GameResult[]): Standing {
  const standing = { wins: 0, losses: 0, ties: 0, runsFor: 0, runsAgainst: 0 };
  for (const { status, ending, score } of games) {
    if (status !== 'final') continue;
    if (ending?.winner === 'us') standing.wins += 1;
    else if (ending?.winner === 'them') standing.losses += 1;
    else standing.ties += 1;
    standing.runsFor += score.us;
    standing.runsAgainst += score.them;
  }
  return standing;
}

/** "12–4", or "12–4–1" once there is a tie. */
export const winsAndLosses = ({ wins, losses, ties }: Standing) =>
  (ties > 0 ? [wins, losses, ties] : [wins, losses]).join('–');

const RESULT_WORDS = { us: 'Won', them: 'Lost', nobody: 'Tied' };

/** From our side: "Won 5–3", "Lost 3–5", "Unfinished 1–0". */
export function resultText({ status, ending, score }: GameResult): string {
  const word = status === 'final' ? RESULT_WORDS[ending?.winner ?? 'nobody'] : 'Unfinished';
  return `${word} ${score.us}–${score.them}`;
}
