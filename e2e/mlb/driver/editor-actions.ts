import { editDraft } from '../../../src/baseball/scoring/editor/draft';
import {
  CAUSE_LABELS,
  DESTINATION_LABELS,
  MISPLAY_LABELS,
} from '../../../src/baseball/scoring/editor/labels';
import { viewDraft } from '../../../src/baseball/scoring/editor/view';
import { PAD_NAMES } from '../../../src/baseball/scoring/pads';
import { sheet } from '../../support/controls';
import {
  changeResult,
  getCheckbox,
  getRowLabel,
  getRunRulings,
  getTimingSwitch,
  openEditor,
  savePlay,
  selectErrorCount,
  selectRunnerOption,
  toggleMisplay,
} from '../../support/editor';

const FLAG_LABELS = { bunt: 'Bunt', noPitch: 'Counts a pitch' };

/** Only a press stores an override, so a checkbox that already shows `value` takes two. */
async function overrideRuling(checkbox, value) {
  await checkbox.click();
  await checkbox.setChecked(value);
}

function performAction(page, view, action) {
  const row = view.rows.find(({ runner }) => runner === action.runner);
  switch (action.type) {
    case 'send':
      return selectRunnerOption(page, getRowLabel(row.from), DESTINATION_LABELS[action.to]);
    case 'cause':
      return selectRunnerOption(page, getRowLabel(row.from), CAUSE_LABELS[action.cause]);
    case 'misplay': {
      const label = MISPLAY_LABELS[action.misplay ?? row.misplay];
      return toggleMisplay(page, getRowLabel(row.from), label);
    }
    case 'rbi':
      return overrideRuling(getCheckbox(getRunRulings(page, row.name), 'RBI'), action.rbi);
    case 'earned':
      return overrideRuling(getCheckbox(getRunRulings(page, row.name), 'Earned'), action.earned);
    case 'result':
      return changeResult(page, PAD_NAMES[action.result]);
    case 'errors':
      return selectErrorCount(page, action.errors);
    case 'toggle':
      if (action.flag === 'runsBeforeOut') return getTimingSwitch(page).click();
      return getCheckbox(sheet(page), FLAG_LABELS[action.flag]).click();
    default:
      throw new Error(`Unsupported editor action type "${action.type}".`);
  }
}

/** Opens the editor, presses the control for each of `actions`, and saves. `draft` is its model. */
export async function editLastPlay(page, draft, actions, getShortName) {
  await openEditor(page);
  for (const action of actions) {
    await performAction(page, viewDraft(draft, getShortName), action);
    draft = editDraft(draft, action);
  }
  await savePlay(page);
}
