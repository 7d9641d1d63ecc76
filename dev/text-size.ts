import { Dimensions, type TextProps } from 'react-native';

const STANDARD_FONT_SIZE = 16;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The props of the `Text` that rendered `element`. react-native-web forwards no scaling prop. */
function getTextProps(element: Element): TextProps {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let ancestor = fiber as Fiber | null | undefined;
  while (ancestor) {
    const { allowFontScaling, maxFontSizeMultiplier } = ancestor.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) break;
    ancestor = ancestor.return;
  }
  return ancestor?.memoizedProps ?? {};
}

/** Sets the custom properties that the `[data-scaled]` rule in page.css applies. */
function scaleText(fontScale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
  for (const element of elements) element.removeAttribute('data-scaled');
  const unscaledSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledSizes) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
    element.setAttribute('data-scaled', '');
  }
}

/**
 * Stands in for the system's text size with the browser's font size setting. react-native-web
 * ignores that setting, and reports a `fontScale` of 1.
 */
export function followBrowserFontSize() {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / STANDARD_FONT_SIZE;
  if (fontScale === 1) return;

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observedChanges = { subtree: true, childList: true, attributeFilter: ['class'] };
  new MutationObserver(() => scaleText(fontScale)).observe(document.body, observedChanges);
}
