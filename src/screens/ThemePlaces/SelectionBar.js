import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Button } from '../../components/primitives/Button';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { ThemePickerSheet } from '../../components/themes/ThemePickerSheet';
import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { formatCount, formatInteger } from '../../domain/counts';
import { LIMITS } from '../../domain/limits';
import { useDeletePlaces } from '../../hooks/useDeletePlaces';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { useApp, useCollection } from '../../store/AppContext';
import { movePlaces, undoMoves } from '../../store/moveActions';

/** Moves or deletes the selected places. `selection` comes from `useSelection`. */
export function SelectionBar({ themeId, selection }) {
  const { placeIds, isAllSelected, toggleAll, stopSelecting } = selection;
  const app = useApp();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const deletePlaces = useDeletePlaces();
  const runUndoableAction = useUndoableAction();
  const { runningTaskName, runTask } = useExclusiveTask();
  const otherThemes = useCollection(({ themes }) => themes).filter(({ id }) => id !== themeId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const canAct = placeIds.length > 0 && runningTaskName === null;
  const places = formatCount(placeIds.length, 'place');

  async function moveSelection(targetTheme) {
    const isMoved = await runUndoableAction({
      perform: () => movePlaces(app, placeIds, targetTheme.id),
      undo: (moves) => undoMoves(app, moves),
      message: `${places} moved to ${targetTheme.name}`,
    });
    if (isMoved) stopSelecting();
  }

  async function deleteSelection() {
    closeSheet();
    if (await deletePlaces(placeIds)) stopSelecting();
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>
      <ContentColumn style={styles.row}>
        <IconButton icon="close" label="Stop selecting" onPress={stopSelecting} />
        <Text variant="subheading" aria-live="polite" style={styles.filler}>
          {formatInteger(placeIds.length)} selected
        </Text>
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="text"
          size="small"
          onPress={toggleAll}
        />
      </ContentColumn>
      <ContentColumn style={styles.row}>
        <Button
          label="Move"
          icon="albums-outline"
          variant="secondary"
          disabled={!canAct || otherThemes.length === 0}
          isLoading={runningTaskName === 'move'}
          onPress={() => setOpenSheet('move')}
          style={styles.filler}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="outline"
          disabled={!canAct}
          isLoading={runningTaskName === 'delete'}
          onPress={() => setOpenSheet('delete')}
          style={styles.filler}
        />
      </ContentColumn>

      <ThemePickerSheet
        isOpen={openSheet === 'move'}
        title={`Move ${places} to`}
        themes={otherThemes}
        onSelect={(targetTheme) => runTask('move', () => moveSelection(targetTheme))}
        onClose={closeSheet}
      />
      <ConfirmDialog
        isOpen={openSheet === 'delete'}
        title={`Delete ${places}?`}
        message={`Deleted places stay in Recently deleted for ${LIMITS.retentionDays} days.`}
        confirmLabel={`Delete ${places}`}
        onConfirm={() => runTask('delete', deleteSelection)}
        onCancel={closeSheet}
      />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    bar: {
      gap: SPACING.md,
      paddingTop: SPACING.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    filler: { flex: 1 },
  });
}
