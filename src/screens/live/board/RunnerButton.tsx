import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { baseName } from '../../../baseball/bases/names';
import { runnerOn } from '../../../baseball/scoring/runners';
import type { Base } from '../../../baseball/vocabulary';
import { useGameSelector, type OpenGame } from '../../../state/game';
import { useNameOf } from '../../../state/players';
import { PRESSED_OPACITY } from '../../../ui/Tappable';
import { isLongMark, OccupiedBag } from '../Bag';
import { GameText } from '../GameText';
import { useOpenSheet } from '../live-sheet';
import { useMarkOf } from '../runner-names';

const styles = StyleSheet.create({
  button: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  hidden: { opacity: 0 },
});

function RunnerPressable({ base, children }: { base: Base; children: ReactNode }) {
  const openSheet = useOpenSheet();
  const nameOf = useNameOf();
  const runner = useGameSelector(({ state }) => runnerOn(state.runners, base));
  return (
    <Pressable
      role="button"
      aria-label={runner ? `${nameOf(runner.player)} on ${baseName(base)}` : undefined}
      aria-hidden={!runner}
      disabled={!runner}
      onPress={() => runner && openSheet({ name: 'runner', runner: runner.id })}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, !runner && styles.hidden]}
    >
      {children}
    </Pressable>
  );
}

/** Fills its parent. It stays mounted while `base` is empty, so that a play creates no components. */
export function RunnerButton({ base, size }: { base: Base; size: number }) {
  const markOf = useMarkOf();
  function formatMark({ state }: OpenGame) {
    const runner = runnerOn(state.runners, base);
    return runner ? markOf(runner.player) : '';
  }
  const hasLongMark = useGameSelector((game) => isLongMark(formatMark(game)));
  return (
    <RunnerPressable base={base}>
      <OccupiedBag across={size} hasLongMark={hasLongMark}>
        <GameText format={formatMark} />
      </OccupiedBag>
    </RunnerPressable>
  );
}
