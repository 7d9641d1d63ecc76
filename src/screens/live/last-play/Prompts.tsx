import type { ComponentType, ReactNode } from 'react';
import { counted } from '../../../baseball/format';
import { countConflictingPlays } from '../../../baseball/report/play-by-play';
import { callToAsk } from '../../../baseball/scoring/calls';
import { needsPitcher } from '../../../baseball/scoring/eligibility';
import type { GameState } from '../../../baseball/scoring/state';
import { TACTIC_NAMES } from '../../../baseball/tactics/names';
import { otherSide } from '../../../baseball/vocabulary';
import { useGameCommands, useGameId, useGameSelector } from '../../../state/game';
import { Box, Row } from '../../../ui/Box';
import { TONES, type Tone } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useStack } from '../../navigation/routes';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useOpenSheet } from '../live-sheet';
import { useTagOf } from '../runner-names';
import { Chip } from './Chip';

interface PromptProps {
  text: string;
  tone?: Tone;
  children: ReactNode;
}

function Prompt({ text, tone = 'warning', children }: PromptProps) {
  const { ground, ink } = TONES[tone];
  const { chip } = useSizes();
  useAnnouncement(text);
  return (
    <Row role="alert" flex={1} gap="xs" alignItems="stretch">
      <Box
        flex={1}
        justifyContent="center"
        paddingHorizontal="s"
        borderRadius="m"
        backgroundColor={ground}
      >
        <FittedText variant={chip} color={ink} numberOfLines={2}>
          {text}
        </FittedText>
      </Box>
      {children}
    </Row>
  );
}

const ANSWERS = [
  { outcome: 'success', label: 'Succeeded' },
  { outcome: 'fail', label: 'Failed' },
] as const;

function CallQuestion() {
  const { apply } = useGameCommands();
  const tagOf = useTagOf();
  const call = useGameSelector(({ state }) => callToAsk(state));
  if (!call) return null;
  return (
    <Prompt text={`${TACTIC_NAMES[call.tactic]}, ${tagOf(call.player)}\nHow did it go?`}>
      {ANSWERS.map(({ outcome, label }) => (
        <Chip
          key={outcome}
          label={outcome === call.likely ? `${label} (likely)` : label}
          text={label}
          icon={outcome === call.likely ? 'star' : undefined}
          isLikely={outcome === call.likely}
          onPress={() => void apply({ type: 'answer', call: call.id, outcome })}
        />
      ))}
    </Prompt>
  );
}

const OFFERS = {
  runRule: { text: 'The run rule is reached.', action: 'End by run rule' },
  tie: { text: 'Tied after the last inning.', action: 'End as a tie' },
};

function EndingOffer() {
  const { apply } = useGameCommands();
  const reason = useGameSelector(({ state }) => state.offer);
  if (!reason) return null;
  const { text, action } = OFFERS[reason];
  return (
    <Prompt text={text}>
      <Chip label={action} isLikely onPress={() => void apply({ type: 'end', reason })} />
      <Chip label="Play on" onPress={() => void apply({ type: 'playOn' })} />
    </Prompt>
  );
}

function EmptySlot() {
  const { apply } = useGameCommands();
  return (
    <Prompt text="An empty slot is up. Substitute a batter, or:">
      <Chip label="Take the out" isLikely onPress={() => void apply({ type: 'emptySlotOut' })} />
    </Prompt>
  );
}

function PitcherNeeded() {
  const openSheet = useOpenSheet();
  return (
    <Prompt text="The pitcher has left the lineup.">
      <Chip label="Bring in a pitcher" onPress={() => openSheet({ name: 'substitution' })} />
    </Prompt>
  );
}

function TiebreakRunners() {
  const openSheet = useOpenSheet();
  const count = useGameSelector(({ state }) => state.runners.length);
  return (
    <Prompt text={`Tiebreak: the half starts with ${counted(count, 'runner')} on base.`}>
      <Chip label="Choose runners" onPress={() => openSheet({ name: 'tiebreak' })} />
    </Prompt>
  );
}

function Conflicts() {
  const stack = useStack();
  const gameId = useGameId();
  const count = useGameSelector(({ state }) => countConflictingPlays(state));
  return (
    <Prompt tone="bad" text={`${counted(count, 'play no longer fits', 'plays no longer fit')}.`}>
      <Chip
        label="Repair in Plays"
        icon="warning"
        onPress={() => stack.navigate('Plays', { gameId })}
      />
    </Prompt>
  );
}

function startsWithTiebreak({ status, halves }: GameState): boolean {
  const half = halves.at(-1);
  return status === 'live' && half !== undefined && !half.begun && half.placed.length > 0;
}

const lacksPitcher = (state: GameState) =>
  state.status === 'live' && needsPitcher(state, otherSide(state.battingSide));

/** The most pressing first. None of them stops the pads. */
const PROMPTS: { isDue: (state: GameState) => boolean; Shown: ComponentType }[] = [
  { isDue: (state) => state.status === 'live' && state.batter === null, Shown: EmptySlot },
  { isDue: (state) => state.offer !== null, Shown: EndingOffer },
  { isDue: (state) => callToAsk(state) !== null, Shown: CallQuestion },
  { isDue: lacksPitcher, Shown: PitcherNeeded },
  { isDue: startsWithTiebreak, Shown: TiebreakRunners },
  { isDue: (state) => state.conflicts.length > 0, Shown: Conflicts },
];

export const promptFor = (state: GameState) => PROMPTS.find(({ isDue }) => isDue(state)) ?? null;
