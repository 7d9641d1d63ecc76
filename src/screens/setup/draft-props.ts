import type { SetupDraft } from '../../baseball/pregame/setup-draft';

/** What each part of the setup form is given. */
export interface DraftProps {
  draft: SetupDraft;
  /** What stops the game starting, if it is in this part. */
  error?: string;
  onChange: (update: (draft: SetupDraft) => SetupDraft) => void;
}
