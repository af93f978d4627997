import { foldText, parseQuery } from './foldText';
import { listSearchableTexts } from './searchableTexts';

// An excerpt has one line, and its match has to stay visible on a narrow phone.
const LEADING_CONTEXT_LENGTH = 12;
const TRAILING_CONTEXT_LENGTH = 160;

/** Maps the range `[start, end)` of the folded text to whole characters of `text`. */
function toSourceRange(text, [start, end]) {
  const foldedLengthByCharacter = new Map();
  let foldedOffset = 0;
  let sourceStart = 0;
  let sourceEnd = 0;

  for (const character of text) {
    if (!foldedLengthByCharacter.has(character)) {
      foldedLengthByCharacter.set(character, foldText(character).length);
    }
    const foldedLength = foldedLengthByCharacter.get(character);
    if (foldedOffset >= end && foldedLength > 0) break;
    if (foldedOffset <= start) sourceStart = sourceEnd;
    foldedOffset += foldedLength;
    sourceEnd += character.length;
  }
  return [sourceStart, sourceEnd];
}

/** Returns sorted, disjoint ranges that cover the first occurrence of each of `words` in `text`. */
function findMatchRanges(text, words) {
  const foldedText = foldText(text);
  const wordRanges = words
    .map((word) => [foldedText.indexOf(word), word.length])
    .filter(([start]) => start >= 0)
    .map(([start, length]) => toSourceRange(text, [start, start + length]))
    .sort(([firstStart], [secondStart]) => firstStart - secondStart);

  const ranges = [];
  for (const [start, end] of wordRanges) {
    const previousRange = ranges[ranges.length - 1];
    if (previousRange && start <= previousRange[1])
      previousRange[1] = Math.max(previousRange[1], end);
    else ranges.push([start, end]);
  }
  return ranges;
}

/** Cuts `text` down to a line that starts at most a word or two before `matchStart`. */
function trimToMatch(text, matchStart) {
  const line = text.slice(0, matchStart + TRAILING_CONTEXT_LENGTH);
  const leadingCharacters = [...line.slice(0, matchStart)];
  if (leadingCharacters.length <= LEADING_CONTEXT_LENGTH) return line;

  const context = leadingCharacters.slice(-LEADING_CONTEXT_LENGTH).join('');
  return `…${context.slice(context.indexOf(' ') + 1)}${line.slice(matchStart)}`;
}

/**
 * Shows why `place` matches `query`, as `{label, text, ranges}` with `[start, end)` ranges to
 * highlight. Returns null if the name holds every word, since the name is shown anyway.
 */
export function createExcerpt(place, fields, query) {
  const words = parseQuery(query);
  const foldedName = foldText(place.name);
  const wordsMissingFromName = words.filter((word) => !foldedName.includes(word));
  if (wordsMissingFromName.length === 0) return null;

  for (const { label, text } of listSearchableTexts(place, fields)) {
    const line = text.replace(/\s+/g, ' ').trim();
    const [firstRange] = findMatchRanges(line, wordsMissingFromName);
    if (!firstRange) continue;

    const excerptText = trimToMatch(line, firstRange[0]);
    return { label, text: excerptText, ranges: findMatchRanges(excerptText, words) };
  }
  return null;
}
