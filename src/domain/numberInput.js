const DECIMAL_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

// Keyed by the locale's decimal separator: "1,500.5" and "1.500,5".
const GROUPED_NUMBERS = {
  '.': { pattern: /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  ',': { pattern: /^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
};

// The low four bits of an Arabic or Persian digit are its value.
function replaceEasternDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16);
}

/**
 * Reads a typed number, or returns NaN. A comma and a point both mark the decimals, except where
 * the locale writes thousands that way: "1,500" is 1500 in English and 1.5 in German.
 */
export function parseNumberInput(text, decimalSeparator) {
  let digits = replaceEasternDigits(text).replace(/\s/g, '').replace('−', '-');
  const grouping = GROUPED_NUMBERS[decimalSeparator];
  if (grouping?.pattern.test(digits)) digits = digits.replaceAll(grouping.groupSeparator, '');
  digits = digits.replace(/[,٫]/, '.');
  return DECIMAL_NUMBER.test(digits) ? Number(digits) : NaN;
}

export function formatNumberInput(number, decimalSeparator) {
  return String(number).replace('.', decimalSeparator);
}
