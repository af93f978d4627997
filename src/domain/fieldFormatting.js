import { formatCalendarDate } from './dateFormatting';
import { formatPlainValue } from './fieldValues';

// Four-digit numbers are often years, which take no separator.
const MIN_GROUPED_NUMBER = 10000;

function formatNumber(number, languageTag) {
  return number.toLocaleString(languageTag, {
    maximumSignificantDigits: 17,
    useGrouping: Math.abs(number) >= MIN_GROUPED_NUMBER,
  });
}

const FORMATTERS_BY_TYPE = {
  toggle: formatPlainValue,
  text: formatPlainValue,
  number: formatNumber,
  link: (url) => url.replace(/^https?:\/\/|\/$/gi, ''),
  date: formatCalendarDate,
};

/** Formats a field's `value`, which must be valid for its `type`, for display in a locale. */
export function formatFieldValue({ type, value }, languageTag) {
  return FORMATTERS_BY_TYPE[type](value, languageTag);
}
