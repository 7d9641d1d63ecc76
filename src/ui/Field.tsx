import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control under its label, with its hint or its error beneath. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Box gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Text variant="small">{hint}</Text>}
    </Box>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="smallStrong" color="dangerInk">
      {message}
    </Text>
  );
}
