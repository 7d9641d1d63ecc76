import { Box } from './Box';
import type { Color } from './theme';

interface MeterProps {
  label: string;
  /** 0–1. */
  fraction: number;
  color?: Color;
  track?: Color;
}

export function Meter({ label, fraction, color = 'primary', track = 'sunken' }: MeterProps) {
  const filled = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      height={8}
      overflow="hidden"
      borderRadius="s"
      backgroundColor={track}
    >
      <Box height="100%" width={`${filled}%`} backgroundColor={color} />
    </Box>
  );
}
