import { useState, type ReactNode } from 'react';
import { finishDraft, type SetupDraft } from '../../baseball/pregame/setup-draft';
import type { Setup } from '../../baseball/scoring/setup';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Columns } from '../../ui/Columns';
import { FieldError } from '../../ui/Field';
import type { HeaderProps } from '../../ui/Header';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { Bullpen } from '../pitching/Bullpen';
import { hasPitched, useBullpen } from '../pitching/use-bullpen';
import { GameCard } from './GameCard';
import { OurLineup } from './lineup/OurLineup';
import { TheirLineup } from './lineup/TheirLineup';
import { RulesCard } from './rules/RulesCard';

interface SetupFormProps extends HeaderProps {
  /** Of a stored game, whose own pitches are no reason for its starter to rest. */
  gameId?: string;
  initial: SetupDraft;
  ourTeamField?: ReactNode;
  playLabel: 'Start' | 'Save';
  onPlay: (setup: Setup) => Promise<void>;
  onSchedule?: (setup: Setup) => Promise<void>;
}

type Purpose = Parameters<typeof finishDraft>[1];

export function SetupForm({
  gameId,
  initial,
  ourTeamField,
  playLabel,
  onPlay,
  onSchedule,
  ...header
}: SetupFormProps) {
  const { isWide } = useLayout();
  const [untouched] = useState(initial);
  const [draft, setDraft] = useState(untouched);
  const [attempt, setAttempt] = useState<Purpose>();
  const arms = useBullpen({
    teamId: draft.ourTeamId,
    day: draft.date,
    limit: draft.rules.pitchLimit,
    exceptGameId: gameId,
  });

  const checked = attempt && finishDraft(draft, attempt);
  const problems = checked?.ok === false ? checked.problems : {};
  const firstProblem = problems.opponent ?? problems.us ?? problems.them;

  async function submit(purpose: Purpose, onSound: SetupFormProps['onPlay']) {
    setAttempt(purpose);
    const result = finishDraft(draft, purpose);
    if (result.ok) await onSound(result.setup);
  }

  const form = { draft, onChange: setDraft };
  const pitchers = arms.filter(hasPitched);
  const bullpen = pitchers.length > 0 && (
    <Card title="Bullpen" note="Who is rested on the day of this game" isFlush>
      <Bullpen arms={pitchers} />
    </Card>
  );

  return (
    <Screen
      {...header}
      footer={
        <>
          {firstProblem && (
            <Box flexGrow={1} maxWidth="100%">
              <FieldError message={firstProblem} />
            </Box>
          )}
          {onSchedule && (
            <Button
              label="Save as scheduled"
              icon="calendar"
              onPress={() => submit('schedule', onSchedule)}
            />
          )}
          <Button
            label={playLabel}
            icon={playLabel === 'Start' ? 'play' : 'check'}
            kind="primary"
            minWidth={120}
            onPress={() => submit('play', onPlay)}
          />
        </>
      }
    >
      <Columns>
        <Column>
          <GameCard {...form} error={problems.opponent}>
            {ourTeamField}
          </GameCard>
          <RulesCard {...form} />
          {isWide && bullpen}
        </Column>
        <Column weight={1.35}>
          <OurLineup {...form} arms={arms} error={problems.us} />
          {!isWide && bullpen}
          {draft.opponentTeamId !== null && (
            <TheirLineup {...form} teamId={draft.opponentTeamId} error={problems.them} />
          )}
        </Column>
      </Columns>
      <LeaveGuard when={draft !== untouched} />
    </Screen>
  );
}
