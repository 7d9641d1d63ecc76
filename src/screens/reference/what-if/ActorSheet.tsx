import type { Player } from '../../../baseball/player';
import { fullName } from '../../../baseball/player-names';
import type { TeamId } from '../../../baseball/vocabulary';
import { usePlayers } from '../../../state/players';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { numberOptions, Segmented } from '../../../ui/Segmented';
import { Select } from '../../../ui/Select';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { PARTS, type Actor, type Role } from './cast';

const RATING_NAMES = {
  contact: 'Contact',
  power: 'Power',
  speed: 'Speed',
  stuff: 'Stuff',
  control: 'Control',
};
const RATING_OPTIONS = numberOptions([1, 2, 3, 4, 5]);
const HAND_NAMES = { bats: 'Bats', throws: 'Throws' };
const HAND_OPTIONS = [
  { value: null, label: 'Unknown' },
  { value: 'L', label: 'Left' },
  { value: 'R', label: 'Right' },
] as const;

interface ActorProps {
  part: Role;
  actor: Actor;
  onChange: (actor: Actor) => void;
}

function MadeUpFields({ part, actor, onChange }: ActorProps) {
  const { ratings, hand } = PARTS[part];
  return (
    <>
      {ratings.map((rating) => (
        <Field key={rating} label={RATING_NAMES[rating]}>
          <Segmented
            label={RATING_NAMES[rating]}
            options={RATING_OPTIONS}
            value={actor.ratings[rating]}
            onChange={(value) =>
              onChange({ ...actor, ratings: { ...actor.ratings, [rating]: value } })
            }
          />
        </Field>
      ))}
      {hand && (
        <Field label={HAND_NAMES[hand]}>
          <Segmented
            label={HAND_NAMES[hand]}
            options={HAND_OPTIONS}
            value={actor[hand]}
            onChange={(value) => onChange({ ...actor, [hand]: value })}
          />
        </Field>
      )}
      <Text variant="small">A rating of 3 is average for the league.</Text>
    </>
  );
}

interface ActorSheetProps extends ActorProps {
  teamId: TeamId | null;
  player: Player | undefined;
  onClose: () => void;
}

export function ActorSheet({ teamId, player, onClose, ...fields }: ActorSheetProps) {
  const roster = usePlayers(teamId).filter(({ archived }) => !archived);
  const choices = [
    { value: null, label: 'Made up from ratings' },
    ...roster.map((each) => ({ value: each.id, label: fullName(each) })),
  ];
  return (
    <Sheet
      title={PARTS[fields.part].name}
      size="small"
      onClose={onClose}
      footer={<Button label="Done" kind="primary" onPress={onClose} />}
    >
      {roster.length > 0 && (
        <Select
          label="Player"
          hint={player && 'His ratings and his whole record count.'}
          choices={choices}
          value={player?.id ?? null}
          onChange={(playerId) => fields.onChange({ ...fields.actor, playerId })}
        />
      )}
      {!player && <MadeUpFields {...fields} />}
    </Sheet>
  );
}
