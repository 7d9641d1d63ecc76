import { Box } from './Box';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A switch whose whole row is the target: the platform's own is only 31 points high. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap="m"
    >
      <Box flex={1}>
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Box>
      <Box
        width={54}
        padding="xs"
        borderRadius="round"
        alignItems={value ? 'flex-end' : 'flex-start'}
        backgroundColor={value ? 'primary' : 'outline'}
      >
        <Box
          width={24}
          height={24}
          alignItems="center"
          justifyContent="center"
          borderRadius="round"
          backgroundColor="surface"
        >
          {value && <Icon name="check" color="primaryInk" size={16} />}
        </Box>
      </Box>
    </Tappable>
  );
}
