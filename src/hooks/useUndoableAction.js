import { useToast } from '../components/feedback/ToastContext';

/**
 * Returns a function that runs `perform`, then shows `message` with an Undo button that calls
 * `undo` with the result. It resolves with whether `perform` succeeded; a failure is shown.
 */
export function useUndoableAction() {
  const toast = useToast();

  return async function runUndoableAction({ perform, undo, message }) {
    try {
      const result = await perform();
      const onPress = () => undo(result).catch(toast.showError);
      toast.showInfo(message, { action: { label: 'Undo', onPress } });
      return true;
    } catch (error) {
      toast.showError(error);
      return false;
    }
  };
}
