import { useState } from 'react';

import { formatCount } from '../../domain/counts';
import { LIMITS } from '../../domain/limits';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { useApp, useCollection } from '../../store/AppContext';
import { undoMoves } from '../../store/moveActions';
import { restoreTheme } from '../../store/restoreActions';
import { selectThemePlaces } from '../../store/selectors';
import { deleteTheme } from '../../store/themeActions';
import { RadioRow } from '../forms/RadioRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { ThemeRadioList } from './ThemeRadioList';

const DELETE_PLACES = 'deletePlaces';

function describeResult(placeCount, targetTheme) {
  if (placeCount === 0) return 'Delete theme';
  const places = formatCount(placeCount, 'place');
  return targetTheme ? `Move ${places} and delete theme` : `Delete theme and ${places}`;
}

/** Asks what happens to the places of `theme`, deletes it and offers Undo. Open while `theme` is set. */
export function DeleteThemeSheet({ theme, onClose, onDeleted }) {
  const app = useApp();
  const runUndoableAction = useUndoableAction();
  const themes = useCollection((collection) => collection.themes);
  const placeCount = useCollection((collection) => selectThemePlaces(collection, theme?.id).length);
  const [choice, setChoice] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);

  // Moving is preselected, because it loses nothing.
  const otherThemes = themes.filter(({ id }) => id !== theme?.id);
  const chosenTheme = otherThemes.find(({ id }) => id === choice) ?? otherThemes[0];
  const targetTheme = choice === DELETE_PLACES ? undefined : chosenTheme;
  const places = formatCount(placeCount, 'place');

  function closeSheet() {
    setChoice(null);
    onClose();
  }

  async function undoDeletion(moves) {
    await restoreTheme(app, theme.id);
    await undoMoves(app, moves);
  }

  async function confirmDeletion() {
    setIsDeleting(true);
    const isDeleted = await runUndoableAction({
      perform: () => deleteTheme(app, theme.id, targetTheme?.id),
      undo: undoDeletion,
      message: `“${theme.name}” deleted`,
    });
    setIsDeleting(false);
    if (!isDeleted) return;
    closeSheet();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isOpen={Boolean(theme)}
      title={`Delete “${theme?.name}”?`}
      message={
        placeCount > 0
          ? `It holds ${places}.`
          : `You can restore it from Settings for ${LIMITS.retentionDays} days.`
      }
      confirmLabel={describeResult(placeCount, targetTheme)}
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={closeSheet}
    >
      {placeCount > 0 ? (
        <>
          <ThemeRadioList
            themes={otherThemes}
            selectedThemeId={targetTheme?.id}
            getLabel={({ name }) => `Move to ${name}`}
            onSelect={({ id }) => setChoice(id)}
          />
          <RadioRow
            label={`Delete the ${placeCount === 1 ? 'place' : places} too`}
            caption={`They stay in Recently deleted for ${LIMITS.retentionDays} days.`}
            isDestructive
            isSelected={!targetTheme}
            hasDivider={false}
            onPress={() => setChoice(DELETE_PLACES)}
          />
        </>
      ) : null}
    </ConfirmDialog>
  );
}
