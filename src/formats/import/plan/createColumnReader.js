import { VALUE_SCHEMAS, formatPlainValue } from '../../../domain/fieldValues';
import { detectDateOrder, parseDate } from '../dates';
import { normalizeNumberText } from '../numbers';

const TOGGLE_BY_WORD = new Map([
  ...'yes y true ja wahr oui vrai sí sì sim x ✓ ✔ ✅'.split(' ').map((word) => [word, true]),
  ...'no n false nein falsch non faux não nee ✗ ❌'.split(' ').map((word) => [word, false]),
]);

// No leading zero and no plus sign: those are codes and phone numbers.
const NUMBER = /^-?(?:0|[1-9]\d{0,14})(?:[.,]\d{1,15})?$/;
// 1,234 and 1.234 are a thousand or a fraction, depending on who wrote them.
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NUMBER = /^(-?)(\d{1,3}([.,'’\s])\d{3}(?:\3\d{3})*)([.,])(\d+)$/;
const CODE_LABEL = /zip|post(?:al)? ?code|plz|phone|\btel|mobile|\bid\b|_id$/i;

function removeThousandsSeparators(text) {
  const [, sign, integer, separator, decimalSeparator, fraction] = GROUPED_NUMBER.exec(text) ?? [];
  if (!integer || separator === decimalSeparator) return text;
  return `${sign}${integer.replaceAll(separator, '')}${decimalSeparator}${fraction}`;
}

function createNumberParser(values, isOwnExport) {
  const decimalSeparators = ['.', ','].filter((separator) =>
    values.some(
      (value) =>
        String(value).includes(separator) && NUMBER.test(value) && !AMBIGUOUS_NUMBER.test(value),
    ),
  );
  if (isOwnExport) decimalSeparators.push('.');

  return (value) => {
    if (typeof value !== 'string') return Number.isFinite(value) ? value : null;
    const text = NUMBER.test(value) ? value : removeThousandsSeparators(normalizeNumberText(value));
    const separator = AMBIGUOUS_NUMBER.exec(text)?.[1];
    if (!NUMBER.test(text) || (separator && !decimalSeparators.includes(separator))) return null;
    return Number(text.replace(',', '.'));
  };
}

function createDateParser(values) {
  const order = detectDateOrder(values);
  return (value) => parseDate(String(value), order);
}

function parseToggle(value) {
  return TOGGLE_BY_WORD.get(String(value).toLowerCase()) ?? null;
}

function parseLink(value) {
  const link = String(value).replace(/^www\./i, 'https://$&');
  return VALUE_SCHEMAS.link.safeParse(link).data ?? null;
}

function parseText(value) {
  return VALUE_SCHEMAS.text.safeParse(formatPlainValue(value)).data ?? null;
}

/** Each takes a whole column, and returns a function from one value to the typed value or null. */
const PARSER_FACTORIES = {
  toggle: () => parseToggle,
  number: createNumberParser,
  link: () => parseLink,
  date: createDateParser,
  text: () => parseText,
};

async function describeColumn({ label, values, isOwnExport }, scheduler) {
  const distinctValues = [...new Set(values)];
  const parserByType = {};
  const getParser = (type) =>
    (parserByType[type] ??= PARSER_FACTORIES[type](distinctValues, isOwnExport));

  let fittingTypes = CODE_LABEL.test(label) ? [] : ['toggle', 'number', 'link', 'date'];
  await scheduler.forEach(distinctValues, (value) => {
    fittingTypes = fittingTypes.filter((type) => getParser(type)(value) !== null);
  });
  const [type = 'text'] = fittingTypes;
  const hasAmbiguousDates = type === 'text' && detectDateOrder(distinctValues) === 'ambiguous';
  return { type, getParser, hasAmbiguousDates };
}

/**
 * Returns a memoized async function from a file's column to `{type, getParser(type), hasAmbiguousDates}`.
 * `type` is the most specific one that holds every value without a guess. The whole column decides,
 * even when its rows go to different themes.
 */
export function createColumnReader(scheduler) {
  const descriptionByColumn = new Map();
  return function readColumn(column) {
    if (!descriptionByColumn.has(column))
      descriptionByColumn.set(column, describeColumn(column, scheduler));
    return descriptionByColumn.get(column);
  };
}
