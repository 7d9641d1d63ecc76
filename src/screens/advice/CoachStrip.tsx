import { memo, useState } from 'react';
import { countNote, pitchCount } from '../../baseball/pitching/warnings';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import { useGameSelector } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Box } from '../../ui/Box';
import { TAP_SIZE, TONES, type Tone } from '../../ui/theme';
import { FittedText } from '../live/FittedText';
import { useMound } from '../pitching/use-mound';
import { paneSubject } from './pane-subject';
import { PaneContent } from './PaneContent';
import { PaneSheet } from './PaneSheet';
import { standingCall } from './standing-call';
import { useBriefing, type Briefing } from './use-briefing';
import { useLiveAdvice } from './use-live-advice';
import { getVerdict } from './verdict';

interface StripProps {
  title: string;
  text: string;
  tone: Tone;
  onOpen: () => void;
}

const Strip = memo(function Strip({ title, text, tone, onOpen }: StripProps) {
  const { ground, ink } = TONES[tone];
  return (
    <Tappable
      label={`${title}: ${text}`}
      onPress={onOpen}
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="m"
      borderRadius="m"
      borderWidth={1}
      borderColor="outline"
      backgroundColor={ground}
    >
      <Box flex={1}>
        <FittedText variant="label" color={ink}>
          {title}
        </FittedText>
        <FittedText
          variant="strong"
          color={tone === 'neutral' ? 'ink' : ink}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {text}
        </FittedText>
      </Box>
      <Icon name="up" color={ink} />
    </Tappable>
  );
});

interface GistProps {
  briefing: Briefing;
  onOpen: () => void;
}

function BestCall({ briefing, onOpen }: GistProps) {
  const live = useLiveAdvice(briefing);
  const called = useGameSelector(({ state }) => standingCall(state)?.tactic);
  const nameOf = useNameOf();
  if (!live) return null;
  const { title, bestCall, detail } = getVerdict(live.advice, live.matchup, nameOf);
  const calls = `${bestCall} ${detail}`.trim();
  return called ? (
    <Strip
      title={`Called: ${TACTIC_NAMES[called]}`}
      text={`Best: ${calls}`}
      tone="good"
      onOpen={onOpen}
    />
  ) : (
    <Strip title={title} text={calls} tone="live" onOpen={onOpen} />
  );
}

const WARNING_TONES = { near: 'warning', stop: 'bad' } as const;

function OurCount({ briefing, onOpen }: GistProps) {
  const { allowance, warning } = useMound('us', briefing.workloads);
  const facts = [`${pitchCount(allowance.today)} today`, warning?.short ?? countNote(allowance)];
  const tone = warning ? WARNING_TONES[warning.level] : 'neutral';
  return (
    <Strip
      title="Our pitcher"
      text={facts.filter(Boolean).join(' · ')}
      tone={tone}
      onOpen={onOpen}
    />
  );
}

function Order({ onOpen }: GistProps) {
  return (
    <Strip title="We bat" text="Batting order and their pitcher" tone="neutral" onOpen={onOpen} />
  );
}

const SUBJECTS = {
  advice: { title: 'Tactics', Gist: BestCall },
  ourPitcher: { title: 'In the field', Gist: OurCount },
  battingOrder: { title: 'At bat', Gist: Order },
};

/** The pane's gist in one line, for a phone. A tap opens the whole pane. */
export const CoachStrip = memo(function CoachStrip() {
  const briefing = useBriefing();
  const { title, Gist } = SUBJECTS[useGameSelector(({ state }) => paneSubject(state))];
  const [isOpen, setOpen] = useState(false);
  if (!briefing) return <Box height={TAP_SIZE} />;
  return (
    <>
      <Gist briefing={briefing} onOpen={() => setOpen(true)} />
      {isOpen && (
        <PaneSheet title={title} onClose={() => setOpen(false)}>
          <PaneContent briefing={briefing} onDone={() => setOpen(false)} />
        </PaneSheet>
      )}
    </>
  );
});
