import { AccessibilityInfo, Platform } from 'react-native';
import { Box, Row } from './Box';
import { IconButton } from './Button';
import { useLayout } from './layout';
import { Figures, Text } from './Text';

const VALUE_WIDTH = 48;

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A labelled row with a small number between minus and plus: no keyboard, and no bad input. */
export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps) {
  const { fontScale } = useLayout();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    // iOS ignores `aria-live`.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(format(nextValue));
  }

  return (
    <Row role="group" aria-label={label} gap="xs">
      <Box flex={1}>
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Box>
      <IconButton
        label={`Decrease ${label}`}
        icon="minus"
        kind="secondary"
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Figures
        variant="heading"
        textAlign="center"
        minWidth={VALUE_WIDTH * fontScale}
        aria-live="polite"
      >
        {format(value)}
      </Figures>
      <IconButton
        label={`Increase ${label}`}
        icon="add"
        kind="secondary"
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </Row>
  );
}
