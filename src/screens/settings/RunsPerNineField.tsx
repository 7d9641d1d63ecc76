import { useState } from 'react';
import { useCommands } from '../../state/commands';
import { settingsSchema, useSettings } from '../../state/settings';
import { TextField } from '../../ui/TextField';

/** Accepts the decimal comma and the full-width digits that some keypads type. */
const parseRuns = (text: string) =>
  settingsSchema.shape.typedRunsPerNine.safeParse(Number(text.normalize('NFKC').replace(',', '.')));

interface Draft {
  text: string;
  /** The stored value when editing began. */
  initialRuns: number;
}

/** Saves on every keystroke, so that leaving the screen loses nothing. */
export function RunsPerNineField() {
  const { typedRunsPerNine } = useSettings();
  const { updateSettings } = useCommands();
  const [draft, setDraft] = useState<Draft | null>(null);
  const error = draft ? parseRuns(draft.text).error?.issues[0]?.message : undefined;

  function saveText(text: string) {
    const initialRuns = draft?.initialRuns ?? typedRunsPerNine;
    setDraft({ text, initialRuns });
    // Invalid text restores `initialRuns`. Otherwise typing "99" would leave its prefix, 9, stored.
    void updateSettings({ typedRunsPerNine: parseRuns(text).data ?? initialRuns });
  }

  return (
    <TextField
      label="Runs per nine innings"
      hint="What one team scores. For seven-inning games, multiply its runs per game by 1.3."
      error={error}
      inputMode="decimal"
      maxLength={6}
      value={draft?.text ?? String(typedRunsPerNine)}
      onChangeText={saveText}
      onBlur={() => setDraft(error ? draft : null)}
    />
  );
}
