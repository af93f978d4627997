import { advanceVersionVector, getNextUpdatedAt, isNewerVersion } from '../../src/domain/versions';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-02T00:00:00.000Z';

test('the later updatedAt wins whatever the changeTag', () => {
  const later = { updatedAt: LATER, changeTag: 'a' };
  expect(isNewerVersion(later, { updatedAt: EARLIER, changeTag: 'b' })).toBe(true);
});

test('a tie goes to the greater changeTag', () => {
  const greater = { updatedAt: LATER, changeTag: 'b' };
  expect(isNewerVersion(greater, { updatedAt: LATER, changeTag: 'a' })).toBe(true);
});

test('an edit made with a slow clock is still later than the version it replaces', () => {
  expect(getNextUpdatedAt({ updatedAt: LATER }, EARLIER)).toBe('2026-01-02T00:00:00.001Z');
});

test('a full version vector drops the device that has been idle longest', () => {
  const entries = Array.from({ length: 32 }, (_, index) => [`device${index}`, index]);
  const vector = advanceVersionVector(Object.fromEntries(entries), 'newDevice', LATER);
  expect(vector).toEqual({ ...Object.fromEntries(entries.slice(1)), newDevice: Date.parse(LATER) });
});
