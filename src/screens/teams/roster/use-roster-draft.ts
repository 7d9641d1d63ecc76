import { useMemo, useState } from 'react';
import type { Player } from '../../../baseball/player';
import { useDevice } from '../../../device/context';
import { mergeRoster } from '../../../files/roster/merge';
import { readRoster, readRosterFile } from '../../../files/roster/read-roster';
import type { Roster } from '../../../files/roster/roster';
import { useSettings } from '../../../state/settings';

export type RosterDraft = ReturnType<typeof useRosterDraft>;

/** A roster being typed or picked, and what saving it would do to a team of `players`. */
export function useRosterDraft(players: readonly Player[]) {
  const device = useDevice();
  const { leagueLevel } = useSettings();
  const [text, setText] = useState('');
  // A file stands in front of the typed list, which is still there when the file is put away.
  const [file, setFile] = useState<{ name: string; roster: Roster } | null>(null);
  const roster = useMemo(() => file?.roster ?? readRoster(text), [file, text]);

  async function pickFile() {
    try {
      const picked = await device.pickFile();
      if (picked) setFile({ name: picked.name, roster: await readRosterFile(picked) });
    } catch {
      device.toast({ kind: 'error', title: 'That file could not be opened.' });
    }
  }

  return {
    text,
    setText,
    fileName: file?.name ?? null,
    pickFile,
    removeFile: () => setFile(null),
    isEmpty: !file && text.trim() === '',
    roster,
    changes: mergeRoster(roster.entries, players, leagueLevel),
  };
}
