import { useState } from 'react';
import { useCommands } from '../../state/commands';
import { settingsSchema, useSettings } from '../../state/settings';
import { TextField } from '../../ui/TextField';

/** Takes the decimal comma and the full-width digits that some keypads type. */
const parse = (text: string) =>
  settingsSchema.shape.typedRunsPerNine.safeParse(Number(text.normalize('NFKC').replace(',', '.')));

/** Saves as it is typed, so that leaving the screen loses nothing. */
export function RunsPerNineField() {
  const { typedRunsPerNine } = useSettings();
  const { updateSettings } = useCommands();
  const [draft, setDraft] = useState<string | null>(null);
  const error = draft === null ? undefined : parse(draft).error?.issues[0]?.message;

  function change(text: string) {
    setDraft(text);
    const runs = parse(text).data;
    if (runs !== undefined) void updateSettings({ typedRunsPerNine: runs });
  }

  return (
    <TextField
      label="Runs per nine innings"
      hint="What one team scores. For seven-inning games, multiply its runs a game by 1.3."
      error={error}
      inputMode="decimal"
      maxLength={6}
      value={draft ?? String(typedRunsPerNine)}
      onChangeText={change}
      onBlur={() => setDraft(error ? draft : null)}
    />
  );
}
