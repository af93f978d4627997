import { formatCount } from '../domain/counts';
import { useApp } from '../store/AppContext';
import { deletePlaces } from '../store/placeActions';
import { undoPlaceDeletion } from '../store/restoreActions';
import { useUndoableAction } from './useUndoableAction';

/** Returns a function that deletes places, offers Undo and resolves with whether it succeeded. */
export function useDeletePlaces() {
  const app = useApp();
  const runUndoableAction = useUndoableAction();

  return (placeIds) =>
    runUndoableAction({
      perform: () => deletePlaces(app, placeIds),
      undo: () => undoPlaceDeletion(app, placeIds),
      message: `${placeIds.length === 1 ? 'Place' : formatCount(placeIds.length, 'place')} deleted`,
    });
}
