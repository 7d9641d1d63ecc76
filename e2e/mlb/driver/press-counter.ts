/** Counts the page's `pointerdown` events. The count is in `sessionStorage` to survive a reload. */
export function installPressCounter(page) {
  return page.addInitScript(() => {
    const incrementCount = () => {
      sessionStorage.pressCount = Number(sessionStorage.pressCount ?? 0) + 1;
    };
    window.addEventListener('pointerdown', incrementCount, { capture: true });
  });
}

export const readPressCount = (page) => page.evaluate(() => Number(sessionStorage.pressCount));
