import { truncateText } from '../truncateText';
import { foldText, parseQuery } from './foldText';
import { listSearchableTexts } from './searchableTexts';

// An excerpt has one line, and its match has to stay visible on a narrow phone.
const MAX_LABEL_LENGTH = 13;
const LEADING_CONTEXT_LENGTH = 12;
const TRAILING_CONTEXT_LENGTH = 160;

/** Maps the range `[start, end)` of the folded text to whole characters of `text`. */
function toSourceRange(text, [start, end]) {
  let foldedOffset = 0;
  let sourceStart = 0;
  let sourceEnd = 0;

  for (const character of text) {
    const foldedLength = foldText(character).length;
    if (foldedOffset >= end && foldedLength > 0) break;
    if (foldedOffset <= start) sourceStart = sourceEnd;
    foldedOffset += foldedLength;
    sourceEnd += character.length;
  }
  return [sourceStart, sourceEnd];
}

/** Returns the range of the first occurrence of each of `words` in `text`, from left to right. */
function findMatchRanges(text, words) {
  const foldedText = foldText(text);
  return words
    .map((word) => ({ word, start: foldedText.indexOf(word) }))
    .filter(({ start }) => start >= 0)
    .sort((first, second) => first.start - second.start)
    .map(({ word, start }) => toSourceRange(text, [start, start + word.length]));
}

function splitAtMatches(text, words) {
  const segments = [];
  let offset = 0;
  for (const [start, end] of findMatchRanges(text, words)) {
    if (end <= offset) continue;
    if (start > offset) segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isMatch: true });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isMatch: false });
  return segments;
}

/** Cuts `text` down to a line that starts at most a word or two before `matchStart`. */
function trimToMatch(text, matchStart) {
  const line = text.slice(0, matchStart + TRAILING_CONTEXT_LENGTH);
  const leadingCharacters = [...line.slice(0, matchStart)];
  if (leadingCharacters.length <= LEADING_CONTEXT_LENGTH) return line;

  const context = leadingCharacters.slice(-LEADING_CONTEXT_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}${line.slice(matchStart)}`;
}

function createExcerpt(place, fields, words) {
  const foldedName = foldText(place.name);
  const wordsMissingFromName = words.filter((word) => !foldedName.includes(word));
  if (wordsMissingFromName.length === 0) return null;

  for (const { label, text } of listSearchableTexts(place, fields)) {
    const line = text.replace(/\s+/g, ' ').trim();
    const [firstRange] = findMatchRanges(line, wordsMissingFromName);
    if (firstRange) {
      return {
        label: truncateText(label, MAX_LABEL_LENGTH),
        segments: splitAtMatches(trimToMatch(line, firstRange[0]), words),
      };
    }
  }
  return null;
}

/**
 * Shows why `place` matches `query`, in segments `{text, isMatch}`. Returns `{nameSegments,
 * excerpt}`, where `excerpt` is `{label, segments}`, or null if the name holds every word.
 */
export function describeMatch(place, fields, query) {
  const words = parseQuery(query);
  return {
    nameSegments: splitAtMatches(place.name, words),
    excerpt: createExcerpt(place, fields, words),
  };
}
