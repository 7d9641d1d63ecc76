import { readinessNote } from '../../../baseball/pitching/warnings';
import { fullName } from '../../../baseball/player-names';
import { setPitcher } from '../../../baseball/pregame/lineup-card';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Select } from '../../../ui/Select';
import type { Arm } from '../../pitching/use-bullpen';
import type { DraftProps } from '../draft-props';
import { AddPlayersButton } from './AddPlayersButton';
import { BattingOrder } from './BattingOrder';
import { useCardEditor } from './use-card-editor';

export function OurLineup({ arms, ...form }: DraftProps & { arms: readonly Arm[] }) {
  const editor = useCardEditor(form, 'us', form.draft.ourTeamId);
  const starter = arms.find(({ player }) => player.id === editor.card.pitcher);
  // Archived players, and the whole roster until the workloads have loaded.
  const playersWithoutReadiness = editor.roster.filter(
    ({ id }) => !arms.some(({ player }) => player.id === id),
  );

  return (
    <Card
      role="group"
      aria-label="Our lineup"
      title="Our lineup"
      action={<AddPlayersButton teamId={form.draft.ourTeamId} />}
    >
      {!!form.error && <Notice tone="bad" text={form.error} />}
      <Select
        label="Our starting pitcher"
        choices={[
          ...arms.map(({ player, readiness }) => ({
            value: player.id,
            label: fullName(player),
            detail: readinessNote(readiness),
          })),
          ...playersWithoutReadiness.map((player) => ({
            value: player.id,
            label: fullName(player),
          })),
        ]}
        value={editor.card.pitcher}
        onChange={(player) => editor.edit((card) => setPitcher(card, player))}
      />
      {starter?.readiness.resting && (
        <Notice
          tone="warning"
          text={`${starter.player.name}: ${readinessNote(starter.readiness)}`}
        />
      )}
      <BattingOrder editor={editor} blankText="Choose a batter" />
    </Card>
  );
}
