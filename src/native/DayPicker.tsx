import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { dayOf, longDay } from '../baseball/day';
import type { DayPickerProps } from '../device/device';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { TAP_SIZE, useTheme } from '../ui/theme';

/** Both pickers take a moment in the device's time zone, and the form keeps only its day. */
const pickerProps = ({ value, onChange }: DayPickerProps) => ({
  mode: 'date' as const,
  value: parseISO(value),
  onValueChange: (_event: unknown, moment: Date) => onChange(dayOf(moment)),
});

/** Android has only a dialog, so the app brings the button that opens it. */
function AndroidDayPicker(props: DayPickerProps) {
  const day = longDay(props.value);
  return (
    <Button
      label={`${props.label}, ${day}`}
      text={day}
      icon="calendar"
      justifyContent="flex-start"
      onPress={() => DateTimePickerAndroid.open(pickerProps(props))}
    />
  );
}

function IosDayPicker(props: DayPickerProps) {
  const { colors } = useTheme();
  return (
    <Box minHeight={TAP_SIZE} alignItems="flex-start" justifyContent="center">
      <DateTimePicker
        {...pickerProps(props)}
        display="compact"
        accessibilityLabel={props.label}
        accentColor={colors.primary}
        themeVariant={props.scheme}
      />
    </Box>
  );
}

export const DayPicker = Platform.OS === 'android' ? AndroidDayPicker : IosDayPicker;
