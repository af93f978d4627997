import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatPlainValue } from './fieldValues';

// Four-digit numbers are often years, which take no separator.
const MIN_GROUPED_NUMBER = 10000;

function formatNumber(number, languageTag) {
  return number.toLocaleString(languageTag, {
    maximumSignificantDigits: 17,
    useGrouping: Math.abs(number) >= MIN_GROUPED_NUMBER,
  });
}

/** Spells a 'YYYY-MM-DD' date. It is parsed and formatted in local time, so it never shifts. */
export function formatCalendarDate(isoDate, languageTag) {
  return parseISO(isoDate).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

const FORMATTERS_BY_TYPE = {
  toggle: formatPlainValue,
  text: formatPlainValue,
  number: formatNumber,
  link: (url) => url.replace(/^https?:\/\/|\/$/gi, ''),
  date: formatCalendarDate,
};

/** Spells a field's `value`, which must be valid for its `type`, for display in a locale. */
export function formatFieldValue({ type, value }, languageTag) {
  return FORMATTERS_BY_TYPE[type](value, languageTag);
}

/** Spells the day of an ISO `timestamp`: "today", "yesterday", "3 Jan" or "3 Jan 2024". */
export function formatRelativeDay(timestamp, nowMs, languageTag) {
  const date = new Date(timestamp);
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';

  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'short',
    ...(!isCurrentYear && { year: 'numeric' }),
  });
}
