import type { GameState } from '../../baseball/scoring/state';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { EditedStateContext } from './edited-game';

/** A `Sheet` whose content and nested sheets read `state` through `useEditedGame`. */
export function EditedStateSheet({ state, ...sheetProps }: SheetProps & { state: GameState }) {
  return (
    <Sheet
      {...sheetProps}
      renderProviders={(content) => (
        <EditedStateContext value={state}>{content}</EditedStateContext>
      )}
    />
  );
}
