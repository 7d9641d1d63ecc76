import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { Box } from './Box';
import { Header, type HeaderProps } from './Header';
import { LongListScrollView } from './LongList';
import { lightTheme } from './theme';
import { useHeaderVisibility } from './use-header-visibility';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 1240,
    alignSelf: 'center',
    padding: lightTheme.spacing.l,
  },
});

/** A page's margins, as the `contentContainerStyle` of a screen that brings its own list. */
export const pageStyle = styles.page;

interface ScreenProps extends HeaderProps {
  /** False for a screen that fits the window, or brings its own list. */
  scrolls?: boolean;
  /** True if `children` can contain a `LongList`. */
  hasLongLists?: boolean;
  /** Buttons that stay in reach below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the header, the insets and the keyboard, so that no screen has to. */
export function Screen({ scrolls = true, hasLongLists, footer, children, ...header }: ScreenProps) {
  const { isHeaderVisible, onLayout } = useHeaderVisibility();
  const PageScrollView = hasLongLists ? LongListScrollView : ScrollView;
  const edges: Edge[] = ['left', 'right'];
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  if (!hasTabBar) edges.push('bottom');
  if (!isHeaderVisible) edges.push('top');

  return (
    <Box flex={1} backgroundColor="ground">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Box flex={1} onLayout={onLayout}>
          {isHeaderVisible && <Header {...header} />}
          <SafeAreaView edges={edges} style={styles.fill}>
            {scrolls ? (
              <PageScrollView
                tabIndex={0}
                contentContainerStyle={styles.page}
                keyboardShouldPersistTaps="handled"
              >
                <Box flexGrow={1} gap="l">
                  {children}
                </Box>
              </PageScrollView>
            ) : (
              children
            )}
            {footer && <ActionBar>{footer}</ActionBar>}
          </SafeAreaView>
        </Box>
      </KeyboardAvoidingView>
    </Box>
  );
}
