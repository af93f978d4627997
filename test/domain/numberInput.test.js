import { formatNumberInput, parseNumberInput } from '../../src/domain/numberInput';

test.each([
  ['3,50', ',', 3.5],
  ['3.50', ',', 3.5],
  ['3,5', '.', 3.5],
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500,25', ',', 1500.25],
  ['1 500', ',', 1500],
  ['0.125', ',', 0.125],
  ['−2', '.', -2],
  ['٣٫٥', '٫', 3.5],
  ['0x10', '.', NaN],
  ['Infinity', '.', NaN],
  ['1,2,3', '.', NaN],
])('%p with the decimal separator %p reads as %p', (text, decimalSeparator, expected) => {
  expect(parseNumberInput(text, decimalSeparator)).toBe(expected);
});

test.each([1.234, -0.5, 1e21])('%p reads back from its own spelling', (number) => {
  expect(parseNumberInput(formatNumberInput(number, ','), ',')).toBe(number);
});
