import type { Play } from '../../src/baseball/scoring/events';
import { getEditorActions, hasSameDestinations, matchesPlay } from './editor-actions';
import type { Scorer } from './scorer';

/** Which offered outcome had the recorded destinations, ignoring causes and errors. */
export type Fit = 'default' | 'alternative' | 'none';

/** Changes the last play to `recorded`, with a one-tap correction if possible, else the editor. */
export function correctLastPlay(scorer: Scorer, recorded: Play): Fit {
  const draft = scorer.openEditor();
  if (matchesPlay(draft, recorded)) return 'default';

  const alternativeDrafts = scorer
    .offered()
    .map(({ gesture }) =>
      gesture.type === 'change' && gesture.event.type === 'play'
        ? { ...draft, play: gesture.event }
        : draft,
    );
  const index = alternativeDrafts.findIndex((alternative) => matchesPlay(alternative, recorded));
  if (index >= 0) scorer.take({ type: 'alternative', index });
  else scorer.take({ type: 'edit', actions: getEditorActions(draft, recorded) });

  if (hasSameDestinations(draft, recorded)) return 'default';
  const isOffered = alternativeDrafts.some((alternative) =>
    hasSameDestinations(alternative, recorded),
  );
  return isOffered ? 'alternative' : 'none';
}
