import { isExists } from 'date-fns/isExists';

const MAX_YEAR = 9999;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME = /(?:T|,? +)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? *([ap]m)? *(Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})[ -]([a-z]{3})[a-z]*\.?[ -](\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*\.? (\d{1,2}),? (\d{4})$/i;
const UTC_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;

function getMonthNumber(name) {
  return MONTH_NAMES.indexOf(name.toLowerCase()) + 1;
}

function matchDay(text, order) {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) return [dayThenName[3], getMonthNumber(dayThenName[2]), dayThenName[1]];
  const nameThenDay = NAME_THEN_DAY.exec(text);
  if (nameThenDay) return [nameThenDay[3], getMonthNumber(nameThenDay[1]), nameThenDay[2]];

  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return null;
  // No region writes the month first with dots.
  if (separator === '.' || order === 'dayFirst') return [year, second, first];
  return order === 'monthFirst' ? [year, first, second] : null;
}

function padNumber(number) {
  return String(number).padStart(2, '0');
}

/** Returns the date part as 'YYYY-MM-DD', or null. */
function parseDay(text, order) {
  const parts = matchDay(text.replace(TIME, ''), order);
  if (!parts) return null;
  const [writtenYear, month, day] = parts.map(Number);
  const century = writtenYear < 69 ? 2000 : 1900;
  const year = writtenYear < 100 ? century + writtenYear : writtenYear;
  if (year < 1000 || !isExists(year, month - 1, day)) return null;
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

/**
 * Tells from a whole column whether 01/02/2024 is 'dayFirst' or 'monthFirst'. Returns 'ambiguous'
 * if its values don't settle that.
 */
export function detectDateOrder(values) {
  const orders = new Set();
  let dependsOnOrder = false;
  for (const value of values) {
    const match = /^(\d{1,2})[-/](\d{1,2})[-/]\d\d/.exec(value);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12) orders.add('dayFirst');
    if (second > 12) orders.add('monthFirst');
    if (first !== second) dependsOnOrder = true;
  }
  if (orders.size === 1) return [...orders][0];
  return dependsOnOrder ? 'ambiguous' : 'dayFirst';
}

/** Returns 'YYYY-MM-DD', or null if `text` is no date or has a time of day that would be lost. */
export function parseDate(text, order) {
  const time = TIME.exec(text);
  return time && /[1-9]/.test(time[0]) ? null : parseDay(text, order);
}

function formatIsoTimestamp(text, order) {
  const day = parseDay(text, order);
  if (!day) return null;
  const [, hour = 12, minute = '00', second = '00', period, zone = ''] = TIME.exec(text) ?? [];
  const hourOfDay = period ? (hour % 12) + (/p/i.test(period) ? 12 : 0) : hour;
  const offset = zone.toUpperCase().replace(/(\d\d)(\d\d)$/, '$1:$2');
  return `${day}T${padNumber(hourOfDay)}:${minute}:${second}${offset}`;
}

/** Returns an ISO timestamp, or null. A time without a zone is local; no time means noon. */
export function parseTimestamp(text, order) {
  const isoText = UTC_TIMESTAMP.test(text) ? text : formatIsoTimestamp(text, order);
  if (!isoText) return null;
  const date = new Date(isoText);
  // This is also false for an invalid date.
  return date.getUTCFullYear() <= MAX_YEAR ? date.toISOString() : null;
}
