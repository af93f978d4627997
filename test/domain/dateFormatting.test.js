import { formatRelativeDay } from '../../src/domain/dateFormatting';

test.each([
  [new Date(2026, 2, 10, 0, 5), 'today'],
  [new Date(2026, 2, 9, 23, 55), 'yesterday'],
  [new Date(2026, 0, 3), '3 Jan'],
  [new Date(2024, 0, 3), '3 Jan 2024'],
])('on 10 March 2026, %s reads as %j', (date, expectedText) => {
  const nowMs = new Date(2026, 2, 10, 12).getTime();

  expect(formatRelativeDay(date.toISOString(), nowMs, 'en-GB')).toBe(expectedText);
});
