import { createTaskScheduler } from '../../src/domain/taskScheduler';
import { createManualClock } from '../support/fakes/createManualClock';

const ITEMS = Array.from({ length: 100 }, (_, index) => index);

describe('createTaskScheduler', () => {
  test('runs quick work without a timer', async () => {
    const visitItem = jest.fn();
    await createTaskScheduler(createManualClock()).forEach(ITEMS, visitItem);

    expect(visitItem).toHaveBeenCalledTimes(100);
  });

  test('lets a timer run during slow work', async () => {
    const clock = createManualClock();
    const events = [];
    clock.setTimeout(() => events.push('timer'), 0);
    createTaskScheduler(clock).forEach(ITEMS, (item) => {
      clock.setTime(clock.now() + 1);
      events.push(item);
    });
    await clock.advanceTime(1000);

    expect(events.indexOf('timer')).toBeGreaterThan(0);
    expect(events.indexOf('timer')).toBeLessThan(50);
  });

  test('throws once its signal is aborted', async () => {
    const scheduler = createTaskScheduler(createManualClock(), { aborted: true });

    await expect(scheduler.yieldIfDue()).rejects.toMatchObject({ code: 'task/cancelled' });
  });
});
