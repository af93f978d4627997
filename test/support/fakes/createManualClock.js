import { setImmediate } from 'node:timers/promises';

/** A `clock` service whose time moves only when a test moves it. */
export function createManualClock(startTimeMs = Date.UTC(2026, 5, 1, 12)) {
  const timers = new Set();
  let timeMs = startTimeMs;

  function findNextTimer() {
    return [...timers].sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  /** Moves time forward and runs the due timers in order, letting promises settle after each. */
  async function advanceTime(durationMs) {
    const endTimeMs = timeMs + durationMs;
    await setImmediate();
    while (findNextTimer()?.dueTimeMs <= endTimeMs) {
      const timer = findNextTimer();
      timers.delete(timer);
      timeMs = timer.dueTimeMs;
      timer.callback();
      await setImmediate();
    }
    timeMs = endTimeMs;
  }

  return {
    advanceTime,
    /** Changes the time of day as a user would: each timer keeps its remaining delay. */
    setTime(nextTimeMs) {
      for (const timer of timers) timer.dueTimeMs += nextTimeMs - timeMs;
      timeMs = nextTimeMs;
    },

    now: () => timeMs,
    setTimeout(callback, delayMs = 0) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout(timer) {
      timers.delete(timer);
    },
  };
}
