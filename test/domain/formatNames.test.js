import { formatNames } from '../../src/domain/formatNames';

test.each([
  [['A'], '“A”'],
  [['A', 'B', 'C'], '“A”, “B” and “C”'],
  [['A', 'B', 'C', 'D', 'E'], '“A”, “B”, “C” and 2 more'],
])('formats %j as %s', (names, expectedText) => {
  expect(formatNames(names)).toBe(expectedText);
});
