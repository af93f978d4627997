import { AppError } from './AppError';

const TIME_SLICE_MS = 20;
const ITEMS_PER_CLOCK_READ = 16;

/**
 * Splits long work into JavaScript tasks of about `TIME_SLICE_MS`, so that touches and frames are
 * handled in between. Once `signal` is aborted, both methods throw 'task/cancelled'.
 */
export function createTaskScheduler(clock, signal) {
  let sliceStartMs = clock.now();

  const isSliceOver = () => clock.now() - sliceStartMs >= TIME_SLICE_MS;

  async function yieldIfDue() {
    if (isSliceOver()) {
      await new Promise((resolve) => clock.setTimeout(resolve, 0));
      sliceStartMs = clock.now();
    }
    if (signal?.aborted) throw new AppError('task/cancelled', 'The signal was aborted');
  }

  /** Calls the synchronous `callback(item, index)` for each of the iterable `items`. */
  async function forEach(items, callback) {
    await yieldIfDue();
    let index = 0;
    for (const item of items) {
      callback(item, index);
      index += 1;
      if (index % ITEMS_PER_CLOCK_READ === 0 && isSliceOver()) await yieldIfDue();
    }
  }

  return { yieldIfDue, forEach };
}
