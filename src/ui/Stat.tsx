import { memo } from 'react';
import { Box, type BoxProps } from './Box';
import { Figures, Text } from './Text';

type StatProps = BoxProps & {
  label: string;
  value: string;
  note?: string;
  /** On the scoreboard's green. */
  isOnBoard?: boolean;
};

/** One large figure under its name. It reads out as "AVG .312". */
export const Stat = memo(function Stat({ label, value, note, isOnBoard, ...box }: StatProps) {
  const quiet = isOnBoard ? 'onBoardMuted' : 'muted';
  return (
    <Box accessible role="group" aria-label={`${label} ${value}`} accessibilityHint={note} {...box}>
      <Text variant="label" color={quiet}>
        {label}
      </Text>
      <Figures variant="title" color={isOnBoard ? 'onBoard' : 'ink'}>
        {value}
      </Figures>
      {!!note && (
        <Text variant="small" color={quiet}>
          {note}
        </Text>
      )}
    </Box>
  );
});
