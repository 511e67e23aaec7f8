/** The longest interval between the two touches of a double tap. */
const MAX_TAP_INTERVAL_MS = 300;
/** No rep is this fast, so a double tap this soon after a counted one is a duplicate. */
const LOCKOUT_MS = 400;

/** Both methods return whether the input counts as a rep. */
interface DoubleTapCounter {
  /** One touch on the screen. The second touch of a pair is a double tap. */
  addTap(timeMs: number): boolean;
  addDoubleTap(timeMs: number): boolean;
}

/** Intervals are absolute values, so that setting the system clock back cannot prolong the lockout. */
export function createDoubleTapCounter(): DoubleTapCounter {
  let unpairedTapMs = -Infinity;
  let lastCountMs = -Infinity;

  function addDoubleTap(timeMs: number): boolean {
    if (Math.abs(timeMs - lastCountMs) < LOCKOUT_MS) return false;
    lastCountMs = timeMs;
    return true;
  }

  function addTap(timeMs: number): boolean {
    const isSecondTap = Math.abs(timeMs - unpairedTapMs) <= MAX_TAP_INTERVAL_MS;
    unpairedTapMs = isSecondTap ? -Infinity : timeMs;
    return isSecondTap && addDoubleTap(timeMs);
  }

  return { addTap, addDoubleTap };
}
