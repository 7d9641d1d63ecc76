import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

export function PanelHeading({ title, hint }: { title: string; hint: string }) {
  return (
    <Box paddingHorizontal="xxs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small">{hint}</Text>
    </Box>
  );
}
