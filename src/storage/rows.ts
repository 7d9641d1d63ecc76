import { z } from 'zod';
import type { GameHeader, SummarizedGame } from '../baseball/game-header';
import type { Player } from '../baseball/player';
import type { Team } from '../baseball/team';
import type { Row } from './disk';
import { keys } from './keys';
import type { Settings } from './settings';

export const row = (key: string, value: unknown): Row => [key, JSON.stringify(value)];

export const teamRow = (team: Team) => row(keys.team(team.id), team);
export const playerRow = (player: Player) => row(keys.player(player.teamId, player.id), player);
export const settingsRow = (settings: Settings) => row(keys.settings, settings);
export const headerRow = (header: GameHeader) => row(keys.header(header.id), header);
export const summaryRow = ({ header, summary }: SummarizedGame) =>
  row(keys.summary(header.id), summary);

/** Undefined for a row that is missing or is not JSON. */
export function parseJson(json: string | undefined): unknown {
  if (json === undefined) return undefined;
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Undefined for a row that is missing or damaged. */
export const parseRow = <Value>(schema: z.ZodType<Value>, json: string | undefined) =>
  schema.safeParse(parseJson(json)).data;

/** Checks only a cached row's outline: a season reads thousands of figures that the app wrote. */
export const outlined = <Value>(outline: z.ZodType) =>
  z.custom<Value>((value) => outline.safeParse(value).success);
