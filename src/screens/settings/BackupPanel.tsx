import { anchorOf } from '../../ui/anchor';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { WrapItem } from '../../ui/WrapItem';
import { GameProgress } from '../recovery/GameProgress';
import { ConfirmImport } from './ConfirmImport';
import { LastBackup } from './LastBackup';
import { TakeBack } from './TakeBack';
import { useBackup } from './use-backup';

export function BackupPanel() {
  const { step, needsConfirmation, backUp, confirmSaved, pickBackup, finishImport, cancelImport } =
    useBackup();
  const isWorking = step.name === 'working';

  return (
    <Box gap="s">
      <Row flexWrap="wrap" gap="l" padding="l" borderRadius="m" backgroundColor="board">
        <WrapItem flexGrow={100} basis={320}>
          <LastBackup />
        </WrapItem>
        <WrapItem basis={384} flexWrap="wrap" flexDirection="row" alignItems="center" gap="s">
          <Button
            label="Export a backup"
            icon="share"
            kind="accent"
            flexGrow={1}
            disabled={isWorking}
            onPress={(event) => backUp(anchorOf(event))}
          />
          <Button
            label="Import a backup"
            icon="import"
            kind="board"
            flexGrow={1}
            disabled={isWorking}
            onPress={pickBackup}
          />
        </WrapItem>
      </Row>
      {isWorking && (
        <Card>
          <GameProgress label={step.label} progress={step.progress} />
        </Card>
      )}
      {needsConfirmation && !isWorking && (
        <Notice tone="warning" text="Did you save or send the backup file?">
          <Button label="No, I cancelled" onPress={() => confirmSaved(false)} />
          <Button label="Yes, it is saved" kind="primary" onPress={() => confirmSaved(true)} />
        </Notice>
      )}
      {step.name === 'problem' && <Notice tone="bad" text={step.text} />}
      {step.name === 'confirming' && (
        <ConfirmImport prepared={step.prepared} onConfirm={finishImport} onCancel={cancelImport} />
      )}
      {!isWorking && <TakeBack />}
    </Box>
  );
}
