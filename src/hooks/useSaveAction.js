import { useRef, useState } from 'react';

import { getErrorMessage } from '../domain/errorMessages';
import { useServices } from '../store/AppContext';

/**
 * Runs `save`, which leaves the screen when it succeeds, at most once: a second tap does nothing.
 * A failure becomes `errorMessage`, and the save can be repeated.
 */
export function useSaveAction(save) {
  const { haptics } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const hasStartedRef = useRef(false);

  async function runSave(values) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await save(values);
    } catch (error) {
      hasStartedRef.current = false;
      haptics.playError();
      setIsSaving(false);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return { runSave, isSaving, errorMessage };
}
