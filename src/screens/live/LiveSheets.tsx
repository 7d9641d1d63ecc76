import { useState, type ReactNode } from 'react';
import { useGameCommands, useOpenGame } from '../../state/game';
import { Overlay } from '../../ui/Overlay';
import { CorrectionSheet } from '../game-control/CorrectionSheet';
import { EndGameSheet } from '../game-control/EndGameSheet';
import { TiebreakSheet } from '../game-control/TiebreakSheet';
import { NamingSheet } from '../lineup/NamingSheet';
import { SubstitutionSheet } from '../lineup/SubstitutionSheet';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LastPlayEditor, RunnerEditor } from './editor/LiveEditors';
import { GameMenu } from './GameMenu';
import { OpenSheetContext, type LiveSheet } from './live-sheet';
import { DroppedThirdSheet } from './pads/DroppedThirdSheet';
import { MoreSheet } from './pads/MoreSheet';

function OpenSheet({ sheet, onClose }: { sheet: LiveSheet; onClose: () => void }) {
  const { state } = useOpenGame();
  const { apply } = useGameCommands();
  switch (sheet.name) {
    case 'more':
      return <MoreSheet onClose={onClose} />;
    case 'droppedThird':
      return <DroppedThirdSheet correction={sheet.correction} onClose={onClose} />;
    case 'menu':
      return <GameMenu onClose={onClose} />;
    case 'lastPlay':
      return <LastPlayEditor onClose={onClose} />;
    case 'runner':
      return <RunnerEditor runner={sheet.runner} onClose={onClose} />;
    case 'substitution':
      return <SubstitutionSheet state={state} onSubmit={apply} onClose={onClose} />;
    case 'correction':
      return <CorrectionSheet state={state} onSubmit={apply} onClose={onClose} />;
    case 'tiebreak':
      return <TiebreakSheet state={state} onSubmit={apply} onClose={onClose} />;
    case 'end':
      return <EndGameSheet onClose={onClose} />;
    case 'naming':
      return <NamingSheet placeholder={sheet.placeholder} onClose={onClose} />;
  }
}

/** Lets any part of the screen open a sheet, without the screen rendering again. */
export function LiveSheets({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<LiveSheet | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet ? (
        // One native modal stays presented while a sheet replaces another.
        <Overlay label="Live game" onClose={closeSheet}>
          <OpenSheet sheet={sheet} onClose={closeSheet} />
        </Overlay>
      ) : (
        <DoubleTapGuard />
      )}
    </OpenSheetContext>
  );
}
