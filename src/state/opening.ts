import { useEffect, useState } from 'react';
import type { Device } from '../device/device';
import { NewerDatabase } from '../storage/migrations';
import type { Progress } from '../storage/progress';
import { isDiskFull } from '../storage/sqlite-errors';
import { messageOf } from './commands/outcome';
import { openScorebook, type Scorebook } from './scorebook';

export interface OpeningFailure {
  status: 'newer' | 'full' | 'unreadable';
  cause: string;
}

type Opening =
  | { status: 'opening'; rebuild: Progress | null }
  | { status: 'ready'; scorebook: Scorebook }
  | OpeningFailure;

const STARTED: Opening = { status: 'opening', rebuild: null };

function failure(error: unknown): OpeningFailure {
  const cause = messageOf(error);
  if (error instanceof NewerDatabase) return { status: 'newer', cause };
  return { status: isDiskFull(error) ? 'full' : 'unreadable', cause };
}

function open(device: Device, report: (opening: Opening) => void): Promise<void> {
  return openScorebook(device, (rebuild) => report({ status: 'opening', rebuild })).then(
    (scorebook) => report({ status: 'ready', scorebook }),
    (error: unknown) => report(failure(error)),
  );
}

/** Opens the device's database, with the two ways on from a failure. */
export function useOpening(device: Device) {
  const [opening, setOpening] = useState(STARTED);
  useEffect(() => void open(device, setOpening), [device]);

  function tryAgain() {
    setOpening(STARTED);
    return open(device, setOpening);
  }
  const startEmpty = () =>
    device.database.setAside().then(tryAgain, (error: unknown) => setOpening(failure(error)));

  return { opening, tryAgain, startEmpty };
}
