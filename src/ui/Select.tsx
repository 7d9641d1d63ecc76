import { useState } from 'react';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SelectProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  onChange: (value: Value) => unknown;
}

/** One choice of many. It reads out as "Opponent: Millers". */
export function Select<Value>({
  choices,
  value,
  placeholder = 'Choose…',
  onChange,
  ...field
}: SelectProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const shown = chosen?.label ?? placeholder;

  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        flexDirection="row"
        alignItems="center"
        gap="s"
        paddingHorizontal="m"
        paddingVertical="xs"
        borderRadius="m"
        borderWidth={1}
        borderColor={field.error ? 'danger' : 'outline'}
        backgroundColor="surface"
      >
        <Text flex={1} color={chosen ? 'ink' : 'muted'}>
          {shown}
        </Text>
        <Icon name="down" color="muted" />
      </Tappable>
      {isOpen && (
        <ChoiceSheet
          title={field.label}
          choices={choices}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
