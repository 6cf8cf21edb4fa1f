const LOCK_TIMEOUT_MS = 30_000;

/** A clock that moved backwards counts as a timeout, since it hides the true duration. */
export function hasLockTimedOut(backgroundedAtMs: number, nowMs: number): boolean {
  const elapsedMs = nowMs - backgroundedAtMs;
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}
