import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ordinal } from '../../baseball/format';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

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

  return (
    <Box
      role="group"
      aria-label="Go to inning"
      flexDirection={flexDirection}
      alignItems="center"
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
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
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
                minWidth={52}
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
