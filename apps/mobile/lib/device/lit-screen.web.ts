/** A browser can keep the screen awake, where it allows that, but cannot brighten it. */
export function keepScreenLit(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The lock is lost whenever the page is hidden.
  const request = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((held) => held?.release());
  };
}
