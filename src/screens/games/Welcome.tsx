import type { ReactNode } from 'react';
import { useTeams } from '../../state/teams';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useStack } from '../navigation/routes';
import { Ballpark } from './Ballpark';
import { SampleButton } from './SampleButton';

/** Leads a new coach from an empty app to the first pitch. */
export function Welcome() {
  const stack = useStack();
  const { isWide, isShort, isNarrow } = useLayout();
  const hasTwoColumns = isWide || (isShort && !isNarrow);
  const team = useTeams().find(({ isOwn }) => isOwn);

  return (
    <Box flexGrow={1} justifyContent="center">
      <Card isFlush flexDirection={hasTwoColumns ? 'row' : 'column'}>
        <Box flex={hasTwoColumns ? 4 : undefined} minHeight={170} backgroundColor="board">
          <Ballpark />
        </Box>
        <Box flex={hasTwoColumns ? 5 : undefined} padding="xl" gap="xl">
          <Box>
            <Text role="heading" variant="display">
              No games yet
            </Text>
            <Text color="muted">
              Score with one tap a pitch, and see how 13 tactics compare before the next. Everything
              stays on this device.
            </Text>
          </Box>
          <Step
            number={1}
            isDone={team !== undefined}
            title={team ? `Your team: ${team.name}` : 'Make your team'}
            detail="A name, and the roster typed or pasted as one quick list."
          >
            {!team && (
              <Button
                label="Make your team"
                icon="teams"
                kind="primary"
                onPress={() => stack.navigate('NewTeam', { isOwn: true })}
              />
            )}
          </Step>
          <Step
            number={2}
            title="Set up a game"
            detail="Name the opponent, tap your players in batting order, and play ball."
          >
            <Button
              label="New game"
              icon="add"
              kind={team ? 'primary' : 'secondary'}
              onPress={() => stack.navigate('GameSetup', {})}
            />
          </Step>
          <Row flexWrap="wrap" paddingTop="l" borderTopWidth={1} borderColor="line">
            <Text variant="small" flexGrow={1} flexBasis={200}>
              Or look around first, in a made-up season with a game in progress.
            </Text>
            <SampleButton />
          </Row>
        </Box>
      </Card>
    </Box>
  );
}

interface StepProps {
  number: number;
  isDone?: boolean;
  title: string;
  detail: string;
  children: ReactNode;
}

function Step({ number, isDone, title, detail, children }: StepProps) {
  return (
    <Row alignItems="flex-start" gap="m">
      <Box
        minWidth={36}
        minHeight={36}
        alignItems="center"
        justifyContent="center"
        borderRadius="s"
        backgroundColor={isDone ? 'primarySoft' : 'boardRaised'}
      >
        {isDone ? (
          <Icon name="check" color="primaryInk" />
        ) : (
          <Text variant="heading" color="onBoard">
            {number}
          </Text>
        )}
      </Box>
      <Box flex={1} alignItems="flex-start">
        <Text variant="strong">{title}</Text>
        <Text variant="small" marginBottom="s">
          {detail}
        </Text>
        {children}
      </Box>
    </Row>
  );
}
