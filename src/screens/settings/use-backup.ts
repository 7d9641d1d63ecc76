import { useState } from 'react';
import { longDay } from '../../baseball/day';
import { counted } from '../../baseball/format';
import type { GameHeader } from '../../baseball/game-header';
import type { Anchor } from '../../device/device';
import type { Progress } from '../../state/backup';
import { useCommands } from '../../state/commands';
import type { PreparedImport } from '../../state/commands/backup';
import type { Failure } from '../../state/commands/outcome';
import { useSuccessToast } from './use-success-toast';

type Step =
  | { name: 'idle' }
  | { name: 'working'; label: string; progress: Progress }
  | { name: 'confirming'; prepared: PreparedImport }
  | { name: 'problem'; text: string };

const IDLE: Step = { name: 'idle' };
const COMPLETE: Progress = { done: 1, total: 1 };

const failed = ({ message, detail }: Failure): Step => ({
  name: 'problem',
  text: detail ? `${message} ${detail}` : message,
});

function incomplete(leftOut: GameHeader[]): Step {
  const days = leftOut.map(({ date }) => longDay(date)).join('; ');
  const games = counted(leftOut.length, 'damaged game');
  return { name: 'problem', text: `The backup holds everything but ${games}: ${days}.` };
}

/** Backing up and importing, as the steps that the coach sees. */
export function useBackup() {
  const commands = useCommands();
  const withToast = useSuccessToast();
  const [step, setStep] = useState(IDLE);
  /** The time of an export that the coach has yet to confirm as saved. */
  const [unconfirmedAt, setUnconfirmedAt] = useState<string | null>(null);
  const showing = (label: string) => (progress: Progress) =>
    setStep({ name: 'working', label, progress });

  async function backUp(anchor?: Anchor) {
    const outcome = await commands.exportBackup(showing('Making the backup'), anchor);
    if (!outcome.ok) {
      setStep(failed(outcome));
      return;
    }
    const { exportedAt, isRecorded, damagedGames } = outcome.value;
    setStep(damagedGames.length > 0 ? incomplete(damagedGames) : IDLE);
    setUnconfirmedAt(isRecorded ? null : exportedAt);
  }

  async function confirmSaved(isSaved: boolean) {
    if (isSaved && !(await commands.updateSettings({ lastBackupAt: unconfirmedAt })).ok) return;
    setUnconfirmedAt(null);
  }

  async function pickBackup() {
    const outcome = await commands.prepareImport(showing('Checking the backup'));
    if (!outcome.ok) setStep(failed(outcome));
    else setStep(outcome.value ? { name: 'confirming', prepared: outcome.value } : IDLE);
  }

  async function finishImport() {
    setStep({ name: 'working', label: 'Importing the backup', progress: COMPLETE });
    setUnconfirmedAt(null);
    await withToast(commands.finishImport(), 'Backup imported');
    setStep(IDLE);
  }

  function cancelImport() {
    setStep(IDLE);
    void commands.cancelImport();
  }

  const needsConfirmation = unconfirmedAt !== null;
  return { step, needsConfirmation, backUp, confirmSaved, pickBackup, finishImport, cancelImport };
}
