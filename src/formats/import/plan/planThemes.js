import { LIMITS } from '../../../domain/limits';
import { getNameKey } from '../../../domain/names';
import { isLive } from '../../../domain/recordStates';
import { DEFAULT_THEME_ICON, suggestThemeColor } from '../../../domain/themeAppearance';
import { truncateText } from '../../../domain/truncateText';
import { deriveUsableId } from './deriveId';
import { getListName } from './duplicates';
import { replaceControlCharacters } from './planPlace';

const ICON_PATTERNS = Object.entries({
  cafe: /caf[eé]|coffee|kaffee|\btea\b/i,
  pizza: /pizz/i,
  restaurant: /restaurant|food|\beats?\b|dinner|lunch|brunch/i,
  wine: /\bbars?\b|wine|cocktail/i,
  beer: /\bpubs?\b|beer|brew/i,
  bed: /h[oô]tel|\bstays?\b|hostel/i,
  airplane: /travel|\btrips?\b|want to go/i,
  'trail-sign': /hik(?:e|ing)|trail|walk/i,
  leaf: /\bparks?\b|garden|nature/i,
  water: /beach|swim|lake/i,
  bonfire: /\bcamp(?:s|ing|sites?)?\b/i,
  book: /\bbook(?:s|shops?|stores?)?\b|librar/i,
  'color-palette': /mus[eé]|galler|\bart\b|culture/i,
  'bag-handle': /shop|market/i,
  heart: /favou?rite/i,
  star: /starred|saved places/i,
});

function suggestIcon(name) {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? DEFAULT_THEME_ICON;
}

/**
 * Sorts candidates into themes: the user's own where the name matches, otherwise a new one.
 *
 * @returns {Promise<{id, name, icon, color, isNew, members: [string, object][]}[]>} `members` are
 *   entries of `candidateById`.
 */
export async function planThemes(candidateById, themeEntries, scheduler) {
  const liveThemes = [...themeEntries.values()].map(({ theme }) => theme).filter(isLive);
  const themeByKey = new Map(liveThemes.map((theme) => [getNameKey(theme.name), theme]));
  const groupById = new Map();
  const groupByListName = new Map();
  let themeCount = liveThemes.length;

  function createGroup(listName, listColor) {
    const name = truncateText(
      replaceControlCharacters(listName) || 'Imported',
      LIMITS.themeNameLength,
    );
    const key = getNameKey(name);
    const findTheme = (id) => themeEntries.get(id)?.theme;
    // The derived id also finds a theme that an earlier import created and the user has renamed.
    const id =
      themeByKey.get(key)?.id ??
      deriveUsableId(`theme\n${key}`, (next) => !findTheme(next)?.deleted);
    if (groupById.has(id)) return groupById.get(id);

    const theme = findTheme(id);
    const color = /^#[\da-f]{6}$/i.test(listColor) ? listColor : suggestThemeColor(themeCount);
    if (!theme) themeCount += 1;
    groupById.set(id, {
      id,
      name: theme?.name ?? name,
      icon: theme?.icon ?? suggestIcon(name),
      color: theme?.color ?? color,
      isNew: !theme,
      members: [],
    });
    return groupById.get(id);
  }

  await scheduler.forEach(candidateById, (member) => {
    const [, candidate] = member;
    const listName = getListName(candidate);
    if (!groupByListName.has(listName)) {
      groupByListName.set(listName, createGroup(listName, candidate.listColor));
    }
    groupByListName.get(listName).members.push(member);
  });
  return [...groupById.values()];
}
