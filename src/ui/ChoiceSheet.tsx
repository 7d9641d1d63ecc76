import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';

export interface Choice<Value> extends Option<Value> {
  detail?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface ChoiceSheetProps<Value> {
  title: string;
  subtitle?: string;
  choices: readonly Choice<Value>[];
  value?: Value | null;
  footer?: ReactNode;
  onChoose: (value: Value) => unknown;
  onClose: () => void;
}

/** A list to pick one thing from. It closes on the pick. */
export function ChoiceSheet<Value>({
  choices,
  value,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet size="small" scrolls={false} {...sheet}>
      <FlatList
        data={choices}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            leading={item.leading}
            disabled={item.disabled}
            backgroundColor={item.value === value ? 'primarySoft' : 'surface'}
            trailing={item.value === value && <Icon name="check" color="primaryInk" />}
            onPress={() => {
              sheet.onClose();
              onChoose(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
