// Each function runs in the page on the `root` element, and returns one message for each fault.

/**
 * Finds text that is truncated, split inside a word, outside an ancestor's bounds or over other
 * text. Text that contains one of `nameWords` may end in an ellipsis.
 */
export function findTextFaults(root, { nameWords, allowsSplitWords }) {
  // A line box is taller than its glyphs by at least this much at each edge.
  const TOLERANCE = 3;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ];
  const isScrollable = (element, { overflow }) =>
    ['auto', 'scroll'].includes(getComputedStyle(element)[overflow]);

  function isTruncated(element) {
    const { overflowX, fontSize } = getComputedStyle(element);
    if (overflowX === 'visible') return false;
    const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    return hasHiddenLine || element.scrollWidth > element.clientWidth;
  }

  function hasSplitWord(element) {
    const range = document.createRange();
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return textNodes.some((node) =>
      [...node.data.matchAll(/[\p{L}\d.%]+/gu)].some((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function overflowsAncestor(element, axis) {
    const rect = element.getBoundingClientRect();
    for (let parent = element.parentElement; root.contains(parent); parent = parent.parentElement) {
      if (isScrollable(parent, axis)) return false;
      const bounds = parent.getBoundingClientRect();
      if (bounds.width === 0 && bounds.height === 0) continue;
      if (rect[axis.start] < bounds[axis.start] - TOLERANCE) return true;
      if (rect[axis.end] > bounds[axis.end] + TOLERANCE) return true;
    }
    return false;
  }

  function getScrollContainer(element) {
    const isContainer = element === root || AXES.some((axis) => isScrollable(element, axis));
    return isContainer ? element : getScrollContainer(element.parentElement);
  }

  const intersects = (first, second) =>
    AXES.every(
      ({ start, end }) =>
        Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > 2 * TOLERANCE,
    );

  const texts = [...root.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => element.textContent.trim() !== '')
    .map((element) => ({
      element,
      content: element.textContent,
      rect: element.getBoundingClientRect(),
      container: getScrollContainer(element),
    }));

  const faults = [];
  for (const [index, { element, content, rect, container }] of texts.entries()) {
    const hasName = nameWords.some((word) => content.includes(word));
    if (isTruncated(element) && !hasName) faults.push(`Truncated: "${content}"`);
    if (!allowsSplitWords && hasSplitWord(element))
      faults.push(`Word split across lines: "${content}"`);
    if (AXES.some((axis) => overflowsAncestor(element, axis)))
      faults.push(`Overflow: "${content}"`);
    const overlapped = texts
      .slice(index + 1)
      .find((other) => other.container === container && intersects(rect, other.rect));
    if (overlapped) faults.push(`Overlap: "${content}" and "${overlapped.content}"`);
  }
  return faults;
}

/** Finds controls that lack a role or a label, are under `minSize`, or cannot be scrolled to. */
export function findControlFaults(root, minSize) {
  const isControl = (element) =>
    element.matches('input, textarea') || getComputedStyle(element).cursor === 'pointer';

  function hasScrollContainer(element, overflow) {
    if (element === root) return false;
    const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element)[overflow]);
    return isScrollable || hasScrollContainer(element.parentElement, overflow);
  }

  function isOutsideWindow(element) {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    return (
      ((left < -1 || right > innerWidth + 1) && !hasScrollContainer(element, 'overflowX')) ||
      ((top < -1 || bottom > innerHeight + 1) && !hasScrollContainer(element, 'overflowY'))
    );
  }

  const controls = [...root.querySelectorAll('a, button, input, textarea, [tabindex]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(isControl);

  const faults = [];
  for (const control of controls) {
    const name = control.ariaLabel ?? control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!name) faults.push(`No label: ${control.outerHTML}`);
    if (!control.matches('[role], button, input, textarea')) faults.push(`No role: "${name}"`);
    if (Math.min(width, height) < minSize) faults.push(`Target is ${width}×${height}: "${name}"`);
    if (isOutsideWindow(control)) faults.push(`Outside the window: "${name}"`);
  }
  return faults;
}
