import { useDevice } from '../device/context';
import { Field, type FieldProps } from './Field';
import { useScheme } from './theme';

interface DayFieldProps extends FieldProps {
  value: string;
  onChange: (day: string) => void;
}

/** The platform's own date picker, under a label. */
export function DayField({ value, onChange, ...field }: DayFieldProps) {
  const { DayPicker } = useDevice();
  const scheme = useScheme();
  return (
    <Field {...field}>
      <DayPicker label={field.label} value={value} scheme={scheme} onChange={onChange} />
    </Field>
  );
}
