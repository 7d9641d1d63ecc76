const LOCK = 'scorebook-database';

/** On a reload the old page lets go within this time, and there is nothing to tell the user. */
const PATIENCE_MS = 500;

/** Only one tab can open the database. Resolves once this one may, and holds on until it closes. */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(waiting);
      resolve();
      return new Promise(() => undefined);
    });
  });
}
