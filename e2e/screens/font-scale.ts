// Emulates the system text size, which a browser does not have.
import { expect } from '../support/test';

const DEFAULT_FONT_SCALE = /fontScale: ?1,/g;

/**
 * Makes `useWindowDimensions` and `PixelRatio` report `fontScale`. react-native-web hard-codes 1,
 * so the value is replaced in the served bundle. Call it before the app loads.
 */
export async function overrideFontScale(page, fontScale) {
  await page.route('**/assets/index-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    expect(bundle.match(DEFAULT_FONT_SCALE), 'fontScale literals in the bundle').not.toBeNull();
    const body = bundle.replace(DEFAULT_FONT_SCALE, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/**
 * Runs in the page. Multiplies the font size and line height of rendered text by `fontScale`, and
 * applies `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit` as a device does.
 */
export function scaleRenderedText(fontScale) {
  const MIN_FITTED_FONT_SIZE = 10;
  const FIT_STEP = 0.05;

  /** These props do not reach the DOM, so they are read from the nearest React ancestor. */
  function getTextProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const value = fiber.memoizedProps?.[propName];
      if (value !== undefined) return value;
    }
  }

  function getScale(element) {
    if (getTextProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(fontScale, getTextProp(element, 'maxFontSizeMultiplier') || Infinity);
  }

  function applyScale({ element, fontSize, lineHeight }, scale) {
    const scaledLineHeight = Number.isNaN(lineHeight) ? 'normal' : `${lineHeight * scale}px`;
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', scaledLineHeight);
    element.toggleAttribute('data-scaled', true);
  }

  function isTruncated({ element, fontSize }) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      range.getBoundingClientRect().width > element.getBoundingClientRect().width ||
      element.scrollHeight - element.clientHeight > fontSize / 2
    );
  }

  function shrinkToFit(text) {
    const minimumFontScale = getTextProp(text.element, 'minimumFontScale') ?? 0;
    const minScale = Math.max(text.scale * minimumFontScale, MIN_FITTED_FONT_SIZE / text.fontSize);
    for (let scale = text.scale; scale >= minScale; scale -= FIT_STEP) {
      applyScale(text, scale);
      if (!isTruncated(text)) return;
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets = [styleSheet];

  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  for (const element of elements) element.removeAttribute('data-scaled');
  const texts = elements.map((element) => ({
    element,
    scale: getScale(element),
    fontSize: parseFloat(getComputedStyle(element).fontSize),
    lineHeight: parseFloat(getComputedStyle(element).lineHeight),
  }));
  for (const text of texts) applyScale(text, text.scale);
  for (const text of texts) {
    if (getTextProp(text.element, 'adjustsFontSizeToFit')) shrinkToFit(text);
  }
}
