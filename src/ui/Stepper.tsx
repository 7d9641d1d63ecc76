import { Box, Row } from './Box';
import { IconButton } from './Button';
import { Figures, Text } from './Text';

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
  // iOS has no live regions, but VoiceOver speaks a change in the value of the focused button.
  const accessibilityValue = { text: format(value) };
  return (
    <Row role="group" aria-label={label} gap="xs">
      <Box flex={1}>
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Box>
      <IconButton
        label={`Decrease ${label}`}
        accessibilityValue={accessibilityValue}
        icon="minus"
        kind="secondary"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Figures variant="heading" textAlign="center" minWidth={48} aria-live="polite">
        {format(value)}
      </Figures>
      <IconButton
        label={`Increase ${label}`}
        accessibilityValue={accessibilityValue}
        icon="add"
        kind="secondary"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
