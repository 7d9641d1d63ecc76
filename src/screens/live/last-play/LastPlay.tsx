import { entryOf } from '../../../baseball/scoring/log';
import { describeEntry } from '../../../baseball/scoring/words/describe';
import { useGameSelector } from '../../../state/game';
import { useNameOf } from '../../../state/players';
import { Box, Row } from '../../../ui/Box';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useOpenSheet } from '../live-sheet';
import { Chip } from './Chip';
import { Corrections } from './Corrections';
import { PitchTrail } from './PitchTrail';
import { promptFor } from './Prompts';

const PROMPT_WIDTH = 372;

function PlayWords({ isCramped }: { isCramped: boolean }) {
  const nameOf = useNameOf();
  const entry = useGameSelector(({ state }) => entryOf(state, state.lastPlay));
  return (
    <Box role="status" aria-label="Last play" flex={1} paddingLeft="xs">
      <FittedText variant={isCramped ? 'smallStrong' : 'strong'} numberOfLines={2}>
        {entry ? describeEntry(entry, nameOf) : 'Play ball! Tap each pitch, or its result.'}
      </FittedText>
    </Box>
  );
}

function EditButton({ isNarrow }: { isNarrow: boolean }) {
  const openSheet = useOpenSheet();
  const hasPlay = useGameSelector(({ state }) => state.lastPlay !== null);
  return (
    <Chip
      label="Edit last play"
      text={isNarrow ? null : 'Edit play'}
      icon="edit"
      disabled={!hasPlay}
      onPress={() => openSheet({ name: 'lastPlay' })}
    />
  );
}

/**
 * Two rows of fixed height. The first tells the last play, beside any question that is open. The
 * second offers its corrections, and from the next pitch on shows the batter's pitches.
 */
export function LastPlay({ isNarrow }: { isNarrow: boolean }) {
  const { promptHeight } = useSizes();
  const prompt = useGameSelector(({ state }) => promptFor(state));
  const isFresh = useGameSelector(({ events }) => events.at(-1)?.type === 'play');
  return (
    <Box gap="xs">
      <Row height={promptHeight}>
        {!(prompt && isNarrow) && <PlayWords isCramped={isNarrow || prompt !== null} />}
        {prompt && (
          <Box width={isNarrow ? '100%' : PROMPT_WIDTH} height="100%">
            <prompt.Shown />
          </Box>
        )}
      </Row>
      <Row height={promptHeight} gap="xs">
        {isFresh ? <Corrections /> : <PitchTrail />}
        <EditButton isNarrow={isNarrow} />
      </Row>
    </Box>
  );
}
