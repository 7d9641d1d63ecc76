import { Box, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import type { EndingOption } from './ending-options';

const OPTION_MIN_WIDTH = 250;
const INDICATOR_SIZE = 24;

interface EndingPickerProps {
  options: readonly EndingOption[];
  value: EndingOption['reason'];
  onChange: (reason: EndingOption['reason']) => void;
}

export function EndingPicker({ options, value, onChange }: EndingPickerProps) {
  return (
    <Row role="radiogroup" aria-label="How it ends" flexWrap="wrap" alignItems="stretch">
      {options.map(({ reason, title, detail }) => {
        const isSelected = reason === value;
        return (
          <Tappable
            key={reason}
            role="radio"
            label={title}
            accessibilityHint={detail}
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            flexGrow={1}
            flexBasis={OPTION_MIN_WIDTH}
            flexDirection="row"
            alignItems="center"
            gap="m"
            paddingHorizontal="m"
            paddingVertical="s"
            borderRadius="m"
            borderWidth={1}
            borderColor={isSelected ? 'primary' : 'outline'}
            backgroundColor={isSelected ? 'primarySoft' : 'surface'}
          >
            <Box
              width={INDICATOR_SIZE}
              height={INDICATOR_SIZE}
              alignItems="center"
              justifyContent="center"
              borderRadius="round"
              borderWidth={2}
              borderColor={isSelected ? 'primary' : 'outline'}
              backgroundColor={isSelected ? 'primary' : 'clear'}
            >
              {isSelected && <Icon name="check" color="onPrimary" size={16} />}
            </Box>
            <Box flex={1}>
              <Text variant="strong">{title}</Text>
              <Text variant="small">{detail}</Text>
            </Box>
          </Tappable>
        );
      })}
    </Row>
  );
}
