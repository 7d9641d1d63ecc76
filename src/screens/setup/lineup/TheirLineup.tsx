import { useState } from 'react';
import { fullName } from '../../../baseball/player-names';
import { cardOf, setPitcher, withoutBlanks } from '../../../baseball/pregame/lineup-card';
import type { TeamId } from '../../../baseball/vocabulary';
import { Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Select } from '../../../ui/Select';
import type { DraftProps } from '../draft-props';
import { useIsAvailable, useLastSetup } from '../use-last-setup';
import { AddPlayersButton } from './AddPlayersButton';
import { BattingOrder } from './BattingOrder';
import { useCardEditor } from './use-card-editor';

export function TheirLineup({ teamId, ...form }: DraftProps & { teamId: TeamId }) {
  const editor = useCardEditor(form, 'them', teamId);
  const [isOpened, setOpened] = useState(false);
  const isAvailable = useIsAvailable();
  const { setup } = useLastSetup((header) => header.opponentTeamId === teamId);
  const lastCard = setup && cardOf(setup.lineups.them, isAvailable);

  return (
    <Card
      role="group"
      aria-label="Their lineup"
      title="Their lineup"
      note="Optional. Anyone left unknown can be named during the game, or after it."
      action={<AddPlayersButton teamId={teamId} />}
    >
      {!!form.error && <Notice tone="bad" text={form.error} />}
      <Select
        label="Their starting pitcher"
        choices={[
          { value: null, label: 'Unknown' },
          ...editor.roster.map((player) => ({ value: player.id, label: fullName(player) })),
        ]}
        value={editor.card.pitcher}
        onChange={(player) => editor.edit((card) => setPitcher(card, player))}
      />
      {isOpened || withoutBlanks(editor.card).slots.length > 0 ? (
        <BattingOrder editor={editor} blankText="Unknown" />
      ) : (
        <Row flexWrap="wrap">
          <Button label="Enter their batting order" icon="list" onPress={() => setOpened(true)} />
          {lastCard && withoutBlanks(lastCard).slots.length > 0 && (
            <Button label="Use their last lineup" onPress={() => editor.edit(() => lastCard)} />
          )}
        </Row>
      )}
    </Card>
  );
}
