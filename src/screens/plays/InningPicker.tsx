import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ordinal } from '../../baseball/format';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { lightTheme, TAP_SIZE } from '../../ui/theme';

const BUTTON_WIDTH = 52;
const BUTTON_GAP = lightTheme.spacing.xs;

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });

interface InningPickerProps {
  innings: readonly number[];
  /** The innings that have a row in the viewport. */
  visibleInnings: readonly number[];
  conflictingInnings: readonly number[];
  isVertical: boolean;
  onSelect: (inning: number) => void;
}

export function InningPicker({
  innings,
  visibleInnings,
  conflictingInnings,
  isVertical,
  onSelect,
}: InningPickerProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const flexDirection = isVertical ? 'column' : 'row';
  const [contentWidth, setContentWidth] = useState(0);
  const precedingCount = innings.findIndex((inning) => visibleInnings.includes(inning));
  const stride = (isVertical ? TAP_SIZE : BUTTON_WIDTH) + BUTTON_GAP;

  // Keeps the first visible inning and the one before it in view, once the content is laid out.
  useEffect(() => {
    if (contentWidth === 0 || precedingCount < 0) return;
    const offset = Math.max(0, precedingCount - 1) * stride;
    scrollView.current?.scrollTo(isVertical ? { y: offset } : { x: offset });
  }, [contentWidth, precedingCount, stride, isVertical]);

  return (
    <Box
      role="group"
      aria-label="Go to inning"
      flexDirection={flexDirection}
      alignItems="center"
      justifyContent="center"
      backgroundColor="surface"
      borderColor="line"
      borderRightWidth={isVertical ? 1 : 0}
      borderBottomWidth={isVertical ? 0 : 1}
    >
      <Text variant="label" paddingHorizontal="m" paddingVertical="s">
        Inning
      </Text>
      <ScrollView
        ref={scrollView}
        horizontal={!isVertical}
        style={styles.scrollView}
        onContentSizeChange={setContentWidth}
      >
        <Box flexDirection={flexDirection} gap="xs" padding="xs">
          {innings.map((inning) => {
            const isVisible = visibleInnings.includes(inning);
            const hasConflict = conflictingInnings.includes(inning);
            return (
              <Tappable
                key={inning}
                label={`${ordinal(inning)} inning${hasConflict ? ', needs repair' : ''}`}
                onPress={() => onSelect(inning)}
                flexDirection="row"
                alignItems="center"
                gap="xxs"
                minWidth={BUTTON_WIDTH}
                paddingHorizontal="xs"
                borderRadius="m"
                backgroundColor={isVisible ? 'primary' : 'sunken'}
              >
                <Text variant="heading" color={isVisible ? 'onPrimary' : 'ink'}>
                  {inning}
                </Text>
                {hasConflict && (
                  <Icon name="warning" size={16} color={isVisible ? 'onPrimary' : 'dangerInk'} />
                )}
              </Tappable>
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}
