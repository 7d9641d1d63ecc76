import { useState } from 'react';
import type { Progress } from '../../state/backup';
import { useCommands } from '../../state/commands';
import { useTeams } from '../../state/teams';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';
import { GameProgress } from '../recovery/GameProgress';
import { useSuccessToast } from '../settings/use-success-toast';

const REMOVE_SAMPLE = {
  title: 'Remove the sample season?',
  message:
    'The sample teams go, with their players and every game between them. Your own teams and games stay.',
  action: 'Remove',
};

/** Adds the made-up season, or removes it once it is there. */
export function SampleButton() {
  const { addSample, removeSample } = useCommands();
  const hasSample = useTeams().some((team) => team.isSample);
  const withToast = useSuccessToast();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function add() {
    await addSample(setProgress);
    setProgress(null);
  }

  if (progress) {
    return (
      <Box width="100%">
        <GameProgress label="Playing the sample season" progress={progress} />
      </Box>
    );
  }
  return hasSample ? (
    <ConfirmButton
      label="Remove the sample season"
      kind="secondary"
      question={REMOVE_SAMPLE}
      onConfirm={() => withToast(removeSample(), 'Sample season removed')}
    />
  ) : (
    <Button label="Try a sample season" icon="play" onPress={add} />
  );
}
