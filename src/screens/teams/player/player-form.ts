import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { playerSchema } from '../../../baseball/player';
import { numberIn } from '../../../files/roster/cells';

const playerFormSchema = playerSchema.omit({ id: true, teamId: true, archived: true }).extend({
  number: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : numberIn(text)))
    .pipe(playerSchema.shape.number),
});

export type PlayerValues = z.output<typeof playerFormSchema>;
export type PlayerControl = Control<z.input<typeof playerFormSchema>, unknown, PlayerValues>;

/** The form follows the stored player, except in the fields that the coach has changed. */
export const usePlayerForm = ({ name, number, bats, throws, ratings, notes }: PlayerValues) =>
  useForm({
    resolver: zodResolver(playerFormSchema),
    values: { name, number: String(number ?? ''), bats, throws, ratings, notes },
    resetOptions: { keepDirtyValues: true },
  });
