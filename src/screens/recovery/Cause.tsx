import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

/** The raw error message, selectable so that it can be copied into a support request. */
export function Cause({ text }: { text: string }) {
  return (
    <Box gap="xs" padding="m" borderRadius="m" backgroundColor="sunken">
      <Text variant="label">Technical details</Text>
      <Text selectable variant="small">
        {text}
      </Text>
    </Box>
  );
}
