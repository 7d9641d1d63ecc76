import { Card } from '../../../ui/Card';
import type { PlayerControl } from './player-form';
import { NotesField, ScoutingFields } from './ScoutingFields';

export function ScoutingCard({ control }: { control: PlayerControl }) {
  return (
    <Card title="Scouting" note="What you have seen of this player.">
      <NotesField control={control} lineCount={5} />
      <ScoutingFields control={control} />
    </Card>
  );
}
