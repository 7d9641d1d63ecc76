import { useSettings } from '../../state/settings';
import { anchorOf } from '../../ui/anchor';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { GameProgress } from '../recovery/GameProgress';
import { ConfirmImport } from './ConfirmImport';
import { TakeBack } from './TakeBack';
import { useBackup } from './use-backup';
import { dayAndTime } from './words';

export function BackupCard() {
  const { lastBackupAt } = useSettings();
  const { step, backUp, pickBackup, finishImport, cancelImport } = useBackup();
  const isWorking = step.name === 'working';

  return (
    <Card title="Backup" note={`Last backup: ${lastBackupAt ? dayAndTime(lastBackupAt) : 'never'}`}>
      <Text>
        Your teams and games are on this device only. Keep a backup file somewhere else, and import
        it to restore them or to move to another device.
      </Text>
      <Row flexWrap="wrap">
        <Button
          label="Export a backup"
          icon="backup"
          kind="primary"
          disabled={isWorking}
          onPress={(event) => backUp(anchorOf(event))}
        />
        <Button label="Import a backup" icon="import" disabled={isWorking} onPress={pickBackup} />
      </Row>
      {isWorking && <GameProgress label={step.label} progress={step.progress} />}
      {step.name === 'problem' && <Notice tone="bad" text={step.text} />}
      {step.name === 'confirming' && (
        <ConfirmImport prepared={step.prepared} onConfirm={finishImport} onCancel={cancelImport} />
      )}
      {!isWorking && <TakeBack />}
    </Card>
  );
}
