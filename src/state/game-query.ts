import { useEffect, useState } from 'react';
import type { GameId } from '../baseball/vocabulary';
import type { Storage } from '../storage/storage';
import { useScorebook } from './context';
import { useSource, useWhileFocused } from './subscriptions';

export interface Loaded<Value> {
  /** Undefined while it is first being read, and if that fails. */
  data: Value | undefined;
  hasFailed: boolean;
}

const LOADING = { data: undefined, hasFailed: false };
const FAILED = { data: undefined, hasFailed: true };

/** Reads figures from the games, and reads them again when a game that could count changes. */
export function useGameQuery<Filter extends { exceptGameId?: GameId }, Value>(
  read: (storage: Storage, filter: Filter) => Promise<Value>,
  filter: Filter,
): Loaded<Value> {
  const { storage, queue, revisions } = useScorebook();
  const revision = useSource(useWhileFocused(revisions.watch(filter.exceptGameId)));
  // As text, so that callers need not memoise their filters.
  const question = JSON.stringify(filter);
  const [answer, setAnswer] = useState<{ question: string; result: Loaded<Value> }>();

  useEffect(() => {
    let isWanted = true;
    void queue(async () => {
      if (!isWanted) return;
      const result = await read(storage, JSON.parse(question) as Filter).then(
        (data) => ({ data, hasFailed: false }),
        () => FAILED,
      );
      setAnswer({ question, result });
    });
    return () => {
      isWanted = false;
    };
  }, [storage, queue, read, question, revision]);

  return answer?.question === question ? answer.result : LOADING;
}
