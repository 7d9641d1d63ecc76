import { useState, type ReactNode } from 'react';
import { LastPlayEditor, RunnerEditor } from './editor/LiveEditors';
import { GameMenu } from './GameMenu';
import { OpenSheetContext, type LiveSheet } from './live-sheet';
import { MoreSheet } from './pads/MoreSheet';

function OpenSheet({ sheet, onClose }: { sheet: LiveSheet; onClose: () => void }) {
  switch (sheet.name) {
    case 'more':
      return <MoreSheet onClose={onClose} />;
    case 'menu':
      return <GameMenu onClose={onClose} />;
    case 'lastPlay':
      return <LastPlayEditor onClose={onClose} />;
    case 'runner':
      return <RunnerEditor runner={sheet.runner} onClose={onClose} />;
    default:
      return null;
  }
}

/** Lets any part of the screen open a sheet, without the screen rendering again. */
export function LiveSheets({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<LiveSheet | null>(null);
  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet && <OpenSheet sheet={sheet} onClose={() => setSheet(null)} />}
    </OpenSheetContext>
  );
}
