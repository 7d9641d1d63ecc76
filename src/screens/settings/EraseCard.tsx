import { useContents } from '../../state/backup';
import { useCommands } from '../../state/commands';
import { Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { SampleButton } from '../games/SampleButton';
import { useSuccessToast } from './use-success-toast';
import { listContents } from './words';

export function EraseCard() {
  const { erase } = useCommands();
  const contents = useContents();
  const withToast = useSuccessToast();

  return (
    <Card title="On this device" note={listContents(contents)}>
      <Row flexWrap="wrap">
        <SampleButton />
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
