import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Box, Row } from './Box';
import { Button, IconButton, type ButtonProps } from './Button';
import type { IconName } from './icons';
import { MAX_FONT_SCALE, useLayout } from './layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s. */
  actions?: ReactNode;
}

const HEIGHT = 56;

/** The green band at the top of every screen, with Back wherever there is a screen beneath. */
export function Header({ title, subtitle, actions }: HeaderProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isRoot = useNavigationState((state) => state.routes[0]?.key === route.key);
  const { isNarrow } = useLayout();

  return (
    <Box backgroundColor="board" borderBottomWidth={3} borderColor="accent">
      <SafeAreaView edges={['top', 'left', 'right']}>
        <Row
          minHeight={HEIGHT}
          paddingLeft={isRoot ? 'l' : 'xs'}
          paddingRight="m"
          paddingVertical="xs"
          gap="xs"
        >
          {!isRoot && (
            <IconButton
              label="Back"
              icon="back"
              kind="boardQuiet"
              onPress={() => navigation.goBack()}
            />
          )}
          <Box flex={1}>
            <Text
              role="heading"
              variant={subtitle || (isNarrow && !isRoot) ? 'heading' : 'title'}
              color="onBoard"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text
                variant="small"
                color="onBoardMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </Box>
          <Row>{actions}</Row>
        </Row>
      </SafeAreaView>
    </Box>
  );
}

/** A header's action. Where the window is narrow, it keeps only its icon. */
export function HeaderButton({ text, ...props }: ButtonProps & { icon: IconName }) {
  const { isNarrow, fontScale } = useLayout();
  const isCramped = isNarrow || fontScale > MAX_FONT_SCALE;
  return <Button kind="board" text={isCramped ? null : text} {...props} />;
}
