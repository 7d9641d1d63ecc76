import type { LineupDraft } from '../../baseball/substitutions/lineup-draft';
import type { Side } from '../../baseball/vocabulary';

export interface LineupDraftProps {
  side: Side;
  draft: LineupDraft;
  onChange: (draft: LineupDraft) => void;
}
