import { Text } from '../../ui/Text';

/** The fault in the machine's own words, to copy into a request for help. */
export function Cause({ text }: { text: string }) {
  return (
    <Text selectable variant="small" textAlign="center">
      {text}
    </Text>
  );
}
