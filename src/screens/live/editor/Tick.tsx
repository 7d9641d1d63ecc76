import { Icon } from '../../../ui/Icon';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';

interface TickProps {
  label: string;
  role?: 'checkbox' | 'radio';
  isOn: boolean;
  onPress: () => void;
}

/** A small choice. Its tick comes out of its padding, so that its neighbours stay put. */
export function Tick({ label, role = 'checkbox', isOn, onPress }: TickProps) {
  return (
    <Tappable
      role={role}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="xxs"
      maxWidth="100%"
      paddingHorizontal={isOn ? 'xs' : 'm'}
      borderRadius="m"
      borderWidth={1}
      borderColor={isOn ? 'primaryBar' : 'line'}
      backgroundColor={isOn ? 'primarySoft' : 'surface'}
    >
      {isOn && <Icon name="check" color="primaryInk" size={14} />}
      <Text variant="small" flexShrink={1} color={isOn ? 'primaryInk' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}
