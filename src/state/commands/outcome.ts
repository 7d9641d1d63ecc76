import type { z } from 'zod';
import { Refusal } from '../../storage/refusal';
import { isDiskFull } from '../../storage/sqlite-errors';

export interface Failure {
  ok: false;
  /** What the toast said. */
  message: string;
  /** A longer cause, for a screen that has room for it. */
  detail: string | null;
}

export type Outcome<Value = void> = { ok: true; value: Value } | Failure;

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

export function failureOf(error: unknown, otherwise: string): Failure {
  if (error instanceof Refusal) return { ok: false, message: error.message, detail: error.detail };
  const message = isDiskFull(error) ? 'Not saved: the device is full. Free some space.' : otherwise;
  return { ok: false, message, detail: messageOf(error) };
}

/** Nothing is written that could not be read back. */
export function valid<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refusal(`Not saved. ${result.error.issues[0]?.message ?? ''}`);
}
