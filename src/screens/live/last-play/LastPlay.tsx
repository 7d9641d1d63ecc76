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

function LastPlayText() {
  const nameOf = useNameOf();
  const entry = useGameSelector(({ state }) => entryOf(state, state.lastPlay));
  return entry ? describeEntry(entry, nameOf) : 'Play ball! Tap each pitch, or its result.';
}

function PlayWords({ isCramped }: { isCramped: boolean }) {
  return (
    <Box role="status" aria-label="Last play" flex={1} paddingLeft="xs">
      <FittedText variant={isCramped ? 'smallStrong' : 'strong'} numberOfLines={2}>
        <LastPlayText />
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

/** The last play's description, and the open prompt. A narrow row has room for only one. */
function SummaryRow({ isNarrow }: { isNarrow: boolean }) {
  const { promptHeight } = useSizes();
  const prompt = useGameSelector(({ state }) => promptFor(state));
  return (
    <Row height={promptHeight}>
      {!(prompt && isNarrow) && <PlayWords isCramped={isNarrow || prompt !== null} />}
      {prompt && (
        <Box width={isNarrow ? '100%' : PROMPT_WIDTH} height="100%">
          <prompt.Shown />
        </Box>
      )}
    </Row>
  );
}

function CorrectionsOrPitches({ isNarrow }: { isNarrow: boolean }) {
  const isLastEventAPlay = useGameSelector(({ events }) => events.at(-1)?.type === 'play');
  return isLastEventAPlay ? <Corrections isNarrow={isNarrow} /> : <PitchTrail />;
}

/** Two fixed-height rows. Each child subscribes to the game, so this component renders once. */
export function LastPlay({ isNarrow }: { isNarrow: boolean }) {
  const { promptHeight } = useSizes();
  return (
    <Box gap="xs">
      <SummaryRow isNarrow={isNarrow} />
      <Row height={promptHeight} gap="xs">
        <CorrectionsOrPitches isNarrow={isNarrow} />
        <EditButton isNarrow={isNarrow} />
      </Row>
    </Box>
  );
}
