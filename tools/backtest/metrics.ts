import { groupBy, meanOf, sumOf } from '../tables/counting';

export interface Forecast {
  probability: number;
  outcome: boolean;
}

const BIN_COUNT = 10;

export const computeLogLoss = ({ probability, outcome }: Forecast) =>
  -Math.log(outcome ? probability : 1 - probability);

export const computeMeanLogLoss = (forecasts: readonly Forecast[]) =>
  meanOf(forecasts, computeLogLoss);

const getBinIndex = ({ probability }: Forecast) =>
  Math.min(Math.floor(probability * BIN_COUNT), BIN_COUNT - 1);

const getResidual = ({ probability, outcome }: Forecast) => probability - Number(outcome);

/** Expected calibration error over ten equal-width bins, each weighted by its size. */
export function computeCalibrationError(forecasts: readonly Forecast[]): number {
  const bins = [...groupBy(forecasts, getBinIndex).values()];
  return sumOf(bins, (bin) => Math.abs(sumOf(bin, getResidual))) / forecasts.length;
}
