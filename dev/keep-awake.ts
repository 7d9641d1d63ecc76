/** The browser drops a wake lock whenever the tab is hidden, so each return asks for a new one. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> | undefined;

  const request = () => {
    if (document.hidden) return;
    // A refusal, as on a low battery, only means that the display may sleep.
    lock = navigator.wakeLock.request('screen').catch(() => null);
  };

  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((sentinel) => sentinel?.release());
  };
}
