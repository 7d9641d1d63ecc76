import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { teamSchema } from '../../../baseball/team';
import { useTeams } from '../../../state/teams';
import { Segmented } from '../../../ui/Segmented';
import { FormTextField } from '../../../ui/TextField';
import { kindOfTeam } from '../words';

const teamFormSchema = teamSchema.pick({ name: true, isOwn: true });
export type TeamValues = z.infer<typeof teamFormSchema>;

const isDuplicate = (a: TeamValues, b: TeamValues) =>
  a.isOwn === b.isOwn && a.name.toLowerCase() === b.name.toLowerCase();

/** Rejects a `name` that another team with the same `isOwn` has: Game setup lists teams by name. */
export function useTeamForm(defaultValues: TeamValues) {
  const otherTeams = useTeams().filter(
    (team) => !team.isSample && !isDuplicate(team, defaultValues),
  );
  const schema = teamFormSchema.refine(
    (values) => !otherTeams.some((team) => isDuplicate(team, values)),
    { path: ['name'], error: 'You already have a team of that name.' },
  );
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

const KINDS = [true, false].map((isOwn) => ({ value: isOwn, label: kindOfTeam({ isOwn }) }));

interface TeamFieldsProps {
  control: Control<TeamValues>;
  /** A team that is in a game stays on its side of it. */
  isKindFixed?: boolean;
}

export function TeamFields({ control, isKindFixed }: TeamFieldsProps) {
  const { field } = useController({ control, name: 'isOwn' });
  return (
    <>
      <FormTextField control={control} name="name" label="Team name" autoCapitalize="words" />
      {!isKindFixed && (
        <Segmented
          label="Kind of team"
          options={KINDS}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
