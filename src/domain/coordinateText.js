// Bounds the backtracking of the patterns below; no coordinate pair is longer.
const MAX_TEXT_LENGTH = 100;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`\d[\d\s.,°'"]*?`;
const SIGNED_ANGLE = String.raw`[+-]?${NUMBER}\s*°[\d\s.,'"]*?`;

const DECIMAL_PAIR = new RegExp(String.raw`^([+-]?${NUMBER})(\s*[,;/]\s*|\s+)([+-]?${NUMBER})$`);
const SIGNED_ANGLE_PAIR = new RegExp(String.raw`^(${SIGNED_ANGLE})[,;\s]+(${SIGNED_ANGLE})$`);
const PREFIXED_PAIR = new RegExp(String.raw`^([NSEW]\s*${ANGLE})[,;/\s]*([NSEW]\s*${ANGLE})$`);
const SUFFIXED_PAIR = new RegExp(String.raw`^(${ANGLE}[NSEW])[,;/\s]*(${ANGLE}[NSEW])$`);
const SINGLE_ANGLE = new RegExp(String.raw`^(?:[+-]?${ANGLE}|[NSEW]\s*${ANGLE}|${ANGLE}[NSEW])$`);

// Four decimals set a position apart from the prices and distances in a sentence.
const PRECISE_DECIMAL = String.raw`-?\d{1,3}\.\d{4,}`;
const EMBEDDED_PAIR = new RegExp(
  String.raw`(?:^|[\s(:])(${PRECISE_DECIMAL}(?:, ?${PRECISE_DECIMAL}(?! ?°? ?[NSEWO]\b|\d)|°? ?[NS],? ${PRECISE_DECIMAL}°? ?[EW]\b))`,
  'g',
);

// Direction marks and the like, which web pages and chats put around copied numbers.
const INVISIBLE_MARKS = /\p{Cf}/gu;

function normalizeSymbols(text) {
  return text
    .toUpperCase()
    .replace(INVISIBLE_MARKS, '')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/，/g, ',')
    .trim()
    .replace(/^LAT(?:ITUDE)?\s*[:=]?\s*([^]*?)(?:LONGITUDE|LONG?|LNG)\s*[:=]?\s*/, '$1');
}

/** Converts degrees with optional minutes, seconds and sign or hemisphere. NaN when malformed. */
function convertToDegrees(angle) {
  const parts = angle.match(new RegExp(NUMBER, 'g')).map((part) => Number(part.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = parts;
  const isWellFormed =
    parts.length <= 3 && parts.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds < 60;
  if (!isWellFormed) return NaN;
  return (/[-SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function matchDecimalPair(text) {
  const match = DECIMAL_PAIR.exec(text);
  if (!match) return null;
  const [, latitude, separator, longitude] = match;
  // "12,34" is one number and "12 34" can start an address.
  const hasFractions = /[.,]/.test(latitude) && /[.,]/.test(longitude);
  const isListed = /[,;]\s/.test(separator) || (separator === ',' && text.includes('.'));
  return hasFractions || isListed ? [latitude, longitude] : null;
}

function matchHemispherePair(text) {
  const match = PREFIXED_PAIR.exec(text) ?? SUFFIXED_PAIR.exec(text);
  // Whole numbers alone, as in "50 N 100 W", are a street address in grid-planned towns.
  if (!match || !/°|\d[\s.,]+\d/.test(text)) return null;
  const angles = match.slice(1);
  const latitude = angles.find((angle) => /[NS]/.test(angle));
  const longitude = angles.find((angle) => /[EW]/.test(angle));
  return latitude && longitude ? [latitude, longitude] : null;
}

/** Returns `{latitude, longitude}`, or null when either is NaN or out of range. */
export function createPosition(latitude, longitude) {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}

/** Parses text that consists of one latitude or longitude. Returns NaN for anything else. */
export function parseAngle(text) {
  if (text.length > MAX_TEXT_LENGTH) return NaN;
  const angle = normalizeSymbols(text);
  return SINGLE_ANGLE.test(angle) ? convertToDegrees(angle) : NaN;
}

/** Parses text that consists of a coordinate pair, latitude first unless hemispheres are given. */
export function parseCoordinatePair(text) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const pair = normalizeSymbols(text.replace(/^[\s([]+|[\s)\].]+$/g, ''));
  const angles =
    matchDecimalPair(pair) ?? matchHemispherePair(pair) ?? SIGNED_ANGLE_PAIR.exec(pair)?.slice(1);
  return angles ? createPosition(convertToDegrees(angles[0]), convertToDegrees(angles[1])) : null;
}

/** Finds the coordinate pair in a message such as "Meet at 48.8584, 2.2945". Null if it has two. */
export function findCoordinatePair(text) {
  const matches = [...text.replace(INVISIBLE_MARKS, '').matchAll(EMBEDDED_PAIR)];
  return matches.length === 1 ? parseCoordinatePair(matches[0][1]) : null;
}
