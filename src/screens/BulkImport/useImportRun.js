import { useRef, useState } from 'react';

import { useApp } from '../../store/AppContext';
import { storeImport, undoImport } from '../../store/importActions';
import { addPins, undoPins } from '../../store/pinActions';

/**
 * Stores planned themes and `pins`, and takes them out again on cancel or undo. `run.status` is 'idle',
 * 'storing', 'stored', 'storeFailed', 'undoing', 'undone' or 'undoFailed'.
 */
export function useImportRun(pins) {
  const app = useApp();
  const [run, setRun] = useState({ status: 'idle', themes: [], addedCount: 0, progress: 0 });
  const addedPlaceIdsRef = useRef([]);
  const pinnedPlacesRef = useRef([]);
  const controllerRef = useRef(null);
  const updateRun = (changes) => setRun((previousRun) => ({ ...previousRun, ...changes }));

  async function revertImport(themes) {
    updateRun({ status: 'undoing' });
    try {
      await undoPins(app, pinnedPlacesRef.current);
      await undoImport(app, themes, addedPlaceIdsRef.current);
      updateRun({ status: 'undone' });
    } catch (error) {
      updateRun({ status: 'undoFailed', error });
    }
  }

  function recordProgress(placeIds, progress) {
    addedPlaceIdsRef.current.push(...placeIds);
    updateRun({ addedCount: addedPlaceIdsRef.current.length, progress });
  }

  async function startRun(themes) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    updateRun({ status: 'storing', themes, progress: 0 });
    try {
      await storeImport(app, themes, { signal, onProgress: recordProgress });
      pinnedPlacesRef.current = await addPins(app, pins);
      updateRun({ status: 'stored', pinnedCount: pinnedPlacesRef.current.length });
      app.services.haptics.playSuccess();
    } catch (error) {
      if (signal.aborted) await revertImport(themes);
      else updateRun({ status: 'storeFailed', error });
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    run,
    startRun,
    cancelRun: () => controllerRef.current?.abort(),
    undoRun: () => revertImport(run.themes),
  };
}
