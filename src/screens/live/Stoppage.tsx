import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { dayOf } from '../../baseball/day';
import type { GameStatus } from '../../baseball/scoring/state';
import { ENDING_NAMES } from '../../baseball/scoring/words/ending';
import { useDevice } from '../../device/context';
import { useGameCommands, useGameId, useGameSelector } from '../../state/game';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { Button, type ButtonProps } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useStack } from '../navigation/routes';
import { useReturnToTab } from '../navigation/use-return';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useSizes } from './live-layout';
import { useTeamName } from './team-names';

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });

interface PlateProps {
  badge: string;
  title: string;
  hint: string;
  children: ReactNode;
}

function Plate({ badge, title, hint, children }: PlateProps) {
  const { isCompact } = useSizes();
  return (
    <Box flex={1} backgroundColor="surface" borderRadius="m" borderWidth={1} borderColor="line">
      <ScrollView contentContainerStyle={styles.centred}>
        <Box alignItems="center" gap="m" padding="m">
          <Badge text={badge} tone="live" icon="flag" />
          <Text role="heading" variant={isCompact ? 'title' : 'display'} textAlign="center">
            {title}
          </Text>
          <Row flexWrap="wrap" justifyContent="center" maxWidth="100%">
            {children}
          </Row>
          <Text variant="small" textAlign="center">
            {hint}
          </Text>
        </Box>
      </ScrollView>
      <DoubleTapGuard />
    </Box>
  );
}

function ReportButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const returnToTab = useReturnToTab();
  const gameId = useGameId();
  const open = () => returnToTab('Report', { gameId });
  return <Button label="View report" icon="chart" kind={kind} onPress={open} />;
}

function Final() {
  const { apply } = useGameCommands();
  const ending = useGameSelector(({ state }) => state.ending);
  const { us, them } = useGameSelector(({ state }) => state.score);
  const winner = useTeamName(ending?.winner ?? 'us');
  if (!ending) return null;

  const { reason } = ending;
  const margin =
    reason === 'forfeit' ? 'by forfeit' : `${Math.max(us, them)}–${Math.min(us, them)}`;
  const ranItsCourse = reason === 'regulation' || reason === 'walkOff' || reason === 'tie';
  return (
    <Plate
      badge={ENDING_NAMES[reason]}
      title={ending.winner ? `${winner} win ${margin}` : `Tied ${margin}`}
      hint="Not over? Undo, or correct the last play, and the game goes on."
    >
      <ReportButton kind="primary" />
      <Button
        label={ranItsCourse ? 'Extend to extra innings' : 'Play on'}
        onPress={() => apply({ type: 'playOn' })}
      />
    </Plate>
  );
}

function Suspended() {
  const device = useDevice();
  const { apply } = useGameCommands();
  return (
    <Plate
      badge="Suspended"
      title="Play has stopped"
      hint="It picks up from this pitch. New pitches count toward rest from the day you resume."
    >
      <Button
        label="Resume game"
        icon="play"
        kind="primary"
        onPress={() => apply({ type: 'resume', date: dayOf(device.now()) })}
      />
      <ReportButton />
    </Plate>
  );
}

function Scheduled() {
  const stack = useStack();
  const gameId = useGameId();
  const { apply } = useGameCommands();
  return (
    <Plate badge="Scheduled" title="Not started yet" hint="The pads appear once it starts.">
      <Button
        label="Start game"
        icon="play"
        kind="primary"
        onPress={() => apply({ type: 'start' })}
      />
      <Button label="Edit setup" onPress={() => stack.navigate('GameSetup', { gameId })} />
    </Plate>
  );
}

const PLATES = { final: Final, suspended: Suspended, scheduled: Scheduled };

/** Stands where the pads do while no pitch can be thrown. */
export function Stoppage({ status }: { status: Exclude<GameStatus, 'live'> }) {
  const Shown = PLATES[status];
  return <Shown />;
}
