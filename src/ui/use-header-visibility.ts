import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The height of a header, one labelled field and a footer, in points. */
const MIN_HEIGHT_WITH_HEADER = 240;

/**
 * Hides a header while the view measured by `onLayout` is too short to show a field under it, as
 * on a landscape phone with the keyboard open.
 */
export function useHeaderVisibility() {
  const [isHeaderVisible, setHeaderVisible] = useState(true);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // An inactive screen can measure 0.
    if (layout.height > 0) setHeaderVisible(layout.height >= MIN_HEIGHT_WITH_HEADER);
  }

  return { isHeaderVisible, onLayout: handleLayout };
}
