import type { BucketLoss } from './learning';
import type { WinMetrics } from './win-expectancy';

const MAX_LOG_LOSS = 0.471;
const MAX_CALIBRATION_ERROR = 0.016;

interface TargetCheck {
  target: string;
  isMet: boolean;
}

export const getLead = ({ baselineLoss, modelLoss }: BucketLoss) => baselineLoss - modelLoss;

export const checkWinTargets = ({ logLoss, calibrationError }: WinMetrics): TargetCheck[] => [
  { target: `win expectancy log loss <= ${MAX_LOG_LOSS}`, isMet: logLoss <= MAX_LOG_LOSS },
  {
    target: `win expectancy calibration error <= ${MAX_CALIBRATION_ERROR}`,
    isMet: calibrationError <= MAX_CALIBRATION_ERROR,
  },
];

export function checkLearningTargets(
  metricName: string,
  buckets: readonly BucketLoss[],
): TargetCheck[] {
  const leads = buckets.map(getLead);
  return [
    {
      target: `${metricName} is never above the baseline's`,
      isMet: leads.every((lead) => lead >= 0),
    },
    {
      target: `${metricName} leads by more in each later bucket`,
      isMet: leads.every((lead, index) => lead > (leads[index - 1] ?? -Infinity)),
    },
  ];
}
