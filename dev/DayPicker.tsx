import { useState } from 'react';
import type { DayPickerProps } from '../src/device/device';
import { useTheme } from '../src/ui/theme';

export function DayPicker({ label, value, scheme, onChange }: DayPickerProps) {
  const { colors } = useTheme();
  // Typing passes through days that do not exist. They stay here, and never reach the form.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  return (
    <input
      type="date"
      className="day-picker"
      style={{
        colorScheme: scheme,
        color: colors.ink,
        backgroundColor: colors.surface,
        borderColor: colors.outline,
      }}
      aria-label={label}
      required
      min="1900-01-01"
      max="9999-12-31"
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
    />
  );
}
