import { Row } from './Box';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value> {
  /** Names the group for a screen reader. Wrap it in a `Field` to show a label too. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Set it in a row: Yoga stretches a container with growing children to the full width. */
  fitsContent?: boolean;
  onChange: (value: Value) => unknown;
}

/** One choice of a few, all in view. They wrap when the row is full. */
export function Segmented<Value>({
  label,
  options,
  value,
  fitsContent,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      flexWrap="wrap"
      maxWidth="100%"
      gap="xxs"
      padding="xxs"
      borderRadius="m"
      backgroundColor="sunken"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            flexGrow={fitsContent ? 0 : 1}
            flexShrink={1}
            paddingHorizontal={fitsContent ? 'm' : 's'}
            borderRadius="m"
            backgroundColor={isChosen ? 'primary' : 'clear'}
          >
            <Text variant="strong" textAlign="center" color={isChosen ? 'onPrimary' : 'ink'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

/** Options labelled with their own numbers. */
export const numberOptions = <Value extends number>(values: readonly Value[]) =>
  values.map((value) => ({ value, label: String(value) }));

/** An option for each key, labelled with its name. */
export const namedOptions = <Value extends string>(names: Record<Value, string>) =>
  (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
