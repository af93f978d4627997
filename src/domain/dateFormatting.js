import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

export function formatLongDate(date, languageTag) {
  return date.toLocaleDateString(languageTag, { day: 'numeric', month: 'long', year: 'numeric' });
}

export function formatTimeOfDay(date, languageTag) {
  return date.toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' });
}

/** `isoDate` is 'YYYY-MM-DD'. It is parsed and formatted in local time, so it never shifts. */
export function formatCalendarDate(isoDate, languageTag) {
  return formatLongDate(parseISO(isoDate), languageTag);
}

/** Formats the day of an ISO `timestamp`: "today", "yesterday", "3 Jan" or "3 Jan 2024". */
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
