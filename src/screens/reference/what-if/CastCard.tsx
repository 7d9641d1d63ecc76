import { useState } from 'react';
import { shortName } from '../../../baseball/player-names';
import { LEAGUE_LEVELS, type BaseMask, type LeagueLevel } from '../../../baseball/vocabulary';
import { usePlayerLookup } from '../../../state/players';
import { LEAGUE_LEVEL_NAMES } from '../../../state/scoring-level';
import { useTeams } from '../../../state/teams';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Select } from '../../../ui/Select';
import { ActorSheet } from './ActorSheet';
import { actorIn, PARTS, rolesFor, rosterPlayerIn, type Cast, type Role } from './cast';

const TEAM_ROLES = [
  { team: 'batting', label: 'Team at bat' },
  { team: 'fielding', label: 'Team in the field' },
] as const;
const LEVELS = LEAGUE_LEVELS.map((value) => ({ value, label: LEAGUE_LEVEL_NAMES[value] }));

interface CastCardProps {
  bases: BaseMask;
  level: LeagueLevel;
  cast: Cast;
  onChange: (cast: Cast) => void;
}

export function CastCard({ bases, level, cast, onChange }: CastCardProps) {
  const [edited, setEdited] = useState<Role | null>(null);
  const players = usePlayerLookup();
  const teams = useTeams();
  const teamChoices = [
    { value: null, label: 'Made-up players' },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function describe(role: Role): string {
    const player = rosterPlayerIn(cast, role, players);
    if (player) return shortName(player);
    const actor = actorIn(cast, role);
    const { ratings, hand } = PARTS[role];
    const traits = ratings.map((rating) => `${rating} ${actor.ratings[rating]}`);
    return [...traits, ...(hand && actor[hand] ? [`${hand} ${actor[hand]}`] : [])].join(', ');
  }

  return (
    <Card
      title="Players"
      note="Set ratings, or pick a team to use its players and their records."
      isFlush
    >
      <Box paddingHorizontal="l" paddingBottom="l" gap="m">
        {TEAM_ROLES.map(({ team, label }) => (
          <Select
            key={team}
            label={label}
            choices={teamChoices}
            value={cast.teams[team]}
            onChange={(id) => onChange({ ...cast, teams: { ...cast.teams, [team]: id } })}
          />
        ))}
        <Select
          label="League level"
          choices={LEVELS}
          value={level}
          onChange={(chosen) => onChange({ ...cast, level: chosen })}
        />
      </Box>
      {rolesFor(bases).map((role) => (
        <ListRow
          key={role}
          label={`${PARTS[role].name}: ${describe(role)}`}
          title={PARTS[role].name}
          detail={describe(role)}
          onPress={() => setEdited(role)}
        />
      ))}
      {edited && (
        <ActorSheet
          part={edited}
          actor={actorIn(cast, edited)}
          teamId={cast.teams[PARTS[edited].team]}
          player={rosterPlayerIn(cast, edited, players)}
          onChange={(actor) => onChange({ ...cast, actors: { ...cast.actors, [edited]: actor } })}
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}
