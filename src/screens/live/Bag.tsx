import type { ReactNode } from 'react';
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

export const isLongMark = (mark: string) => mark.length > 2;

interface OccupiedBagProps {
  across: number;
  hasLongMark: boolean;
  /** The runner's mark. */
  children: ReactNode;
}

export function OccupiedBag({ across, hasLongMark, children }: OccupiedBagProps) {
  return (
    <>
      <Lozenge across={across} isLit />
      <Text
        variant={hasLongMark ? 'smallStrong' : 'heading'}
        color="onAccent"
        allowFontScaling={false}
      >
        {children}
      </Text>
    </>
  );
}
