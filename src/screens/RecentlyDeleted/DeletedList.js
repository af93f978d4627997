import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../../components/feedback/ToastContext';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { ListCell } from '../../components/primitives/ListCell';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { LIMITS } from '../../domain/limits';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp } from '../../store/AppContext';
import { restorePlaces, restoreTheme } from '../../store/restoreActions';
import { DeletedRow } from './DeletedRow';

function listRows(items, expandedThemeId) {
  return items.flatMap((item) => {
    if (item.id !== expandedThemeId) return item;
    const placeRows = item.placeItems.map((placeItem) => ({ ...placeItem, isNested: true }));
    return [{ ...item, isExpanded: true }, ...placeRows];
  });
}

/** `items` come from `listRecentlyDeleted`. One theme at a time shows its places. */
export function DeletedList({ items }) {
  const app = useApp();
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const { runningTaskName, runTask } = useExclusiveTask();
  const [expandedThemeId, setExpandedThemeId] = useState(null);
  const rows = useMemo(() => listRows(items, expandedThemeId), [expandedThemeId, items]);

  function restoreItem({ id, place, theme }) {
    runTask(id, async () => {
      await (place ? restorePlaces(app, [id]) : restoreTheme(app, id));
      toast.showSuccess(
        place ? `“${place.name}” is back in ${theme.name}` : `“${theme.name}” is back`,
      );
    });
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => (row.place ? 'place' : 'theme')}
      CellRendererComponent={ListCell}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.huge }}
      ListHeaderComponent={
        <ContentColumn style={styles.header}>
          <Text variant="caption" color="textMuted">
            {`Restored places come back with their notes, fields and photo. After ${LIMITS.retentionDays} days they are erased for good.`}
          </Text>
        </ContentColumn>
      }
      renderItem={({ item: row }) => (
        <DeletedRow
          row={row}
          isRestoring={runningTaskName === row.id}
          onRestore={() => restoreItem(row)}
          onToggle={() => setExpandedThemeId(row.isExpanded ? null : row.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
