const DEFAULT_SORT_ORDER = 'newest';

/** Returns the order that this device last listed the places of `themeId` in. */
export function getSortOrder({ database }, themeId) {
  return database.getSnapshot().metadata.sortOrderByThemeId[themeId] ?? DEFAULT_SORT_ORDER;
}

export function saveSortOrder({ database }, themeId, order) {
  return database.transact((transaction) =>
    transaction.updateMetadata({
      sortOrderByThemeId: { ...transaction.metadata.sortOrderByThemeId, [themeId]: order },
    }),
  );
}
