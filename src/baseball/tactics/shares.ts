const TEMPERATURE = 0.15;
const WHOLE = 100;

/** The softmax of the scores, rounded by largest remainder to whole percentages that total 100. */
export function sharesOf(scores: readonly number[]): number[] {
  const best = Math.max(...scores);
  const weights = scores.map((score) => Math.exp((score - best) / TEMPERATURE));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const parts = weights.map((weight) => {
    const exact = (WHOLE * weight) / total;
    return { share: Math.floor(exact), remainder: exact % 1 };
  });
  const left = parts.reduce((rest, { share }) => rest - share, WHOLE);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of byRemainder.slice(0, left)) part.share++;
  return parts.map(({ share }) => share);
}
