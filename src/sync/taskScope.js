import { AppError } from '../domain/AppError';
import { createTaskScheduler } from '../domain/taskScheduler';

/**
 * Owns the timers, subscriptions and waits of work that can be cancelled. Closing the scope
 * releases them all and rejects every guarded promise with `reason`, which ends the work.
 */
export function createTaskScope(clock) {
  const cleanups = new Set();
  let closeReason = null;

  /** Runs `cleanup` when the scope closes. Returns the function that unregisters it. */
  function onClose(cleanup) {
    if (closeReason) cleanup(closeReason);
    else cleanups.add(cleanup);
    return () => cleanups.delete(cleanup);
  }

  function close(reason = new AppError('sync/cancelled', 'The task scope was closed')) {
    if (closeReason) return;
    closeReason = reason;
    cleanups.forEach((cleanup) => cleanup(reason));
    cleanups.clear();
  }

  /** Settles like `promise`, but rejects as soon as the scope closes. */
  function guard(promise) {
    return new Promise((resolve, reject) => {
      const unregisterCleanup = onClose(reject);
      promise.then(resolve, reject).then(unregisterCleanup);
    });
  }

  /** Returns the function that cancels the timer. */
  function startTimer(callback, delayMs) {
    const handle = clock.setTimeout(() => {
      unregisterCleanup();
      callback();
    }, delayMs);
    const unregisterCleanup = onClose(() => clock.clearTimeout(handle));

    return () => {
      unregisterCleanup();
      clock.clearTimeout(handle);
    };
  }

  function sleep(delayMs) {
    return guard(new Promise((resolve) => startTimer(resolve, delayMs)));
  }

  /** Like `guard`, but also rejects with 'cloud/offline' after `timeoutMs`. */
  function guardWithTimeout(promise, timeoutMs) {
    return new Promise((resolve, reject) => {
      const cancelTimer = startTimer(() => reject(createTimeoutError(timeoutMs)), timeoutMs);
      guard(promise).then(resolve, reject).then(cancelTimer);
    });
  }

  /** Returns loops for one piece of long work, which let the interface run in between. */
  function createScheduler() {
    const scheduler = createTaskScheduler({ now: clock.now, setTimeout: startTimer });
    return {
      forEach: (items, callback) => guard(scheduler.forEach(items, callback)),
      async forEachAsync(items, callback) {
        for (const item of items) {
          await guard(scheduler.yieldIfDue());
          await callback(item);
        }
      },
    };
  }

  return {
    isClosed: () => closeReason !== null,
    close,
    onClose,
    guard,
    guardWithTimeout,
    startTimer,
    sleep,
    createScheduler,
  };
}

export function createTimeoutError(timeoutMs) {
  return new AppError('cloud/offline', `No response within ${timeoutMs} ms`);
}
