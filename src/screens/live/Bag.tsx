import { StyleSheet } from 'react-native';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

const styles = StyleSheet.create({ onItsCorner: { transform: [{ rotate: '45deg' }] } });

/** A square on its corner, centred in its parent: a base, or the whole infield. */
export function Lozenge({ across, isLit = false }: { across: number; isLit?: boolean }) {
  return (
    <Box
      position="absolute"
      width={across * Math.SQRT1_2}
      height={across * Math.SQRT1_2}
      borderWidth={1.5}
      borderColor={isLit ? 'accent' : 'boardLine'}
      backgroundColor={isLit ? 'accent' : 'boardRaised'}
      style={styles.onItsCorner}
    />
  );
}

/** A base with a runner's mark on it. */
export function OccupiedBag({ across, mark }: { across: number; mark: string }) {
  return (
    <>
      <Lozenge across={across} isLit />
      <Text
        variant={mark.length > 2 ? 'smallStrong' : 'heading'}
        color="onAccent"
        allowFontScaling={false}
      >
        {mark}
      </Text>
    </>
  );
}
