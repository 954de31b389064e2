let held: Promise<WakeLockSentinel | undefined> | undefined;

export function setKeepAwake(awake: boolean): void {
  held?.then(lock => lock?.release());
  // A hidden or headless page is refused the lock, and needs none.
  held = awake ? navigator.wakeLock.request().catch(() => undefined) : undefined;
}
