import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LIMITS } from '../domain/limits';
import { hasContent, isRestorable } from '../domain/recordStates';
import { UNSORTED_THEME, createPlaceView } from './collectionViews';

function compareLatestFirst(first, second) {
  if (first.deletedAt !== second.deletedAt) return first.deletedAt > second.deletedAt ? -1 : 1;
  return (first.place ?? first.theme).name < (second.place ?? second.theme).name ? -1 : 1;
}

/**
 * Lists what can still be restored, latest deletion first. An item is `{id, theme, deletedAt,
 * daysLeft}` plus either `place`, or `placeItems` for a theme and the places deleted with it.
 */
export function listRecentlyDeleted({ themeEntries, placeEntries, metadata }, nowMs) {
  function createItem({ id, updatedAt }, properties) {
    const ageMs = Math.max(0, nowMs + metadata.serverClockOffsetMs - Date.parse(updatedAt));
    const daysLeft = Math.ceil(LIMITS.retentionDays - ageMs / millisecondsInDay);
    return { id, deletedAt: updatedAt, daysLeft, ...properties };
  }

  const themeItemById = new Map();
  for (const { theme } of themeEntries.values()) {
    const item = isRestorable(theme) && createItem(theme, { theme, placeItems: [] });
    if (item && item.daysLeft > 0) themeItemById.set(theme.id, item);
  }

  const items = [];
  const undoneAtMsByThemeId = new Map();
  for (const entry of placeEntries.values()) {
    if (!isRestorable(entry.place)) continue;
    const { themeId, deletionCause, updatedAt } = entry.place;
    if (deletionCause === 'importUndo') {
      const undoneAtMs = Math.max(Date.parse(updatedAt), undoneAtMsByThemeId.get(themeId) ?? 0);
      undoneAtMsByThemeId.set(themeId, undoneAtMs);
      continue;
    }
    const storedTheme = themeEntries.get(themeId)?.theme;
    const theme = hasContent(storedTheme) ? storedTheme : UNSORTED_THEME;
    const item = createItem(entry.place, { theme, place: createPlaceView(entry) });
    const group = deletionCause === 'theme' ? themeItemById.get(themeId) : null;
    if (item.daysLeft > 0) (group?.placeItems ?? items).push(item);
  }

  for (const item of themeItemById.values()) {
    // Undoing an import also deletes the themes that it had created, right after their places.
    const delayMs = Date.parse(item.deletedAt) - (undoneAtMsByThemeId.get(item.id) ?? 0);
    if (item.placeItems.length === 0 && delayMs < millisecondsInMinute) continue;
    item.placeItems.sort(compareLatestFirst);
    items.push(item);
  }
  return items.sort(compareLatestFirst);
}
