import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { Box, Row } from './Box';
import { IconButton } from './Button';
import { useLayout } from './layout';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { useHeaderVisibility } from './use-header-visibility';

const WIDTHS = { small: 460, medium: 640, large: 940 };
const MARGIN = 8;

export interface SheetProps extends Pick<OverlayProps, 'renderProviders'> {
  title: string;
  subtitle?: string;
  size?: keyof typeof WIDTHS;
  /** False for a sheet that brings its own list. */
  scrolls?: boolean;
  footer?: ReactNode;
  /** Asked for by Close, a tap outside, or Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A dialog over the screen, open while it is mounted. It does not animate: the coach has ten seconds.
 * To open one sheet over another, render it among the other's children.
 */
export function Sheet({
  title,
  subtitle,
  size = 'medium',
  scrolls = true,
  footer,
  onClose,
  renderProviders,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { isNarrow, fontScale } = useLayout();
  const { isHeaderVisible, onLayout } = useHeaderVisibility();

  return (
    <Overlay label={title} onClose={onClose} renderProviders={renderProviders}>
      <Box
        flex={1}
        onLayout={onLayout}
        alignItems="center"
        justifyContent={isNarrow ? 'flex-end' : 'center'}
        style={{
          paddingTop: insets.top + MARGIN,
          paddingBottom: insets.bottom + MARGIN,
          paddingHorizontal: Math.max(insets.left, insets.right) + MARGIN,
        }}
      >
        <Box
          aria-hidden
          backgroundColor="scrim"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Box
          flexShrink={1}
          width="100%"
          maxWidth={WIDTHS[size] * Math.max(1, fontScale)}
          overflow="hidden"
          backgroundColor="surface"
          borderRadius="l"
          borderWidth={1}
          borderColor="line"
        >
          {isHeaderVisible && (
            <Row padding="xs" paddingLeft="l" borderBottomWidth={1} borderColor="line">
              <Box flex={1} paddingVertical="xs">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {!!subtitle && <Text variant="small">{subtitle}</Text>}
              </Box>
              <IconButton label="Close" icon="close" onPress={onClose} />
            </Row>
          )}
          {scrolls ? (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <Box padding="l" gap="l">
                {children}
              </Box>
            </ScrollView>
          ) : (
            children
          )}
          {footer && <ActionBar>{footer}</ActionBar>}
        </Box>
      </Box>
    </Overlay>
  );
}
