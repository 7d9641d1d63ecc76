import { useContents } from '../../state/backup';
import { useCommands } from '../../state/commands';
import { useTeams } from '../../state/teams';
import { Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { useSuccessToast } from './use-success-toast';
import { listContents } from './words';

const REMOVE_SAMPLE = {
  title: 'Remove the sample season?',
  message:
    'The sample teams go, with their players and every game between them. Your own teams and games stay.',
  action: 'Remove',
};

export function EraseCard() {
  const { removeSample, erase } = useCommands();
  const contents = useContents();
  const hasSample = useTeams().some((team) => team.isSample);
  const withToast = useSuccessToast();

  return (
    <Card title="On this device" note={listContents(contents)}>
      <Row flexWrap="wrap">
        {hasSample && (
          <ConfirmButton
            label="Remove the sample season"
            kind="secondary"
            question={REMOVE_SAMPLE}
            onConfirm={() => withToast(removeSample(), 'Sample season removed')}
          />
        )}
        <ConfirmButton
          label="Erase all data"
          icon="delete"
          question={{
            title: 'Erase all data?',
            message: `This deletes ${listContents(contents)}, your settings, and every copy that the app has kept. It cannot be undone. Backups that you saved elsewhere are not touched.`,
            action: 'Erase everything',
          }}
          onConfirm={() => withToast(erase(), 'All data erased')}
        />
      </Row>
    </Card>
  );
}
