import { useController } from 'react-hook-form';
import type { Ratings } from '../../../baseball/player';
import { BATTING_HANDS, THROWING_HANDS, type BattingHand } from '../../../baseball/vocabulary';
import { Box, Row } from '../../../ui/Box';
import { Field } from '../../../ui/Field';
import { numberOptions, Segmented, type Option } from '../../../ui/Segmented';
import { Text } from '../../../ui/Text';
import { FormTextField } from '../../../ui/TextField';
import { HAND_NAMES, RATING_NAMES, RATINGS_NOTE } from '../words';
import type { PlayerControl } from './player-form';

const RATINGS = numberOptions([1, 2, 3, 4, 5]);
const CELL = { flexGrow: 1, flexShrink: 1, flexBasis: 250 };

const handOptions = (hands: readonly BattingHand[]) =>
  hands.map((hand) => ({ value: hand, label: HAND_NAMES[hand] }));

interface ChoiceFieldProps {
  control: PlayerControl;
  name: 'bats' | 'throws' | `ratings.${keyof Ratings}`;
  label: string;
  options: readonly Option<string | number>[];
  /** A second tap on the chosen option takes it back to "not known". */
  isOptional?: boolean;
}

function ChoiceField({ control, name, label, options, isOptional }: ChoiceFieldProps) {
  const { field } = useController({ control, name });
  return (
    <Box {...CELL}>
      <Field label={label}>
        <Segmented
          label={label}
          options={options}
          value={field.value}
          onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
        />
      </Field>
    </Box>
  );
}

/** The fields for `bats`, `throws` and `ratings`. */
export function ScoutingFields({ control }: { control: PlayerControl }) {
  const hand = { control, isOptional: true };
  return (
    <Row flexWrap="wrap" alignItems="flex-end" gap="m">
      <ChoiceField {...hand} name="bats" label="Bats" options={handOptions(BATTING_HANDS)} />
      <ChoiceField {...hand} name="throws" label="Throws" options={handOptions(THROWING_HANDS)} />
      {RATING_NAMES.map(([rating, label]) => (
        <ChoiceField
          key={rating}
          control={control}
          name={`ratings.${rating}`}
          label={label}
          options={RATINGS}
        />
      ))}
      <Box {...CELL} paddingBottom="xs">
        <Text variant="small">{RATINGS_NOTE}</Text>
      </Box>
    </Row>
  );
}

export function NotesField({ control, lineCount }: { control: PlayerControl; lineCount: number }) {
  return (
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      multiline
      numberOfLines={lineCount}
      autoCorrect
    />
  );
}
