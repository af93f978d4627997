import { useRef, useState } from 'react';
import { useToast } from '../components/feedback/ToastContext';

/**
 * `runTask(name, task)` runs an async `task` unless one is still running, so a double tap acts
 * once. A failure is shown as a toast. `runningTaskName` is null while idle.
 */
export function useExclusiveTask() {
  const toast = useToast();
  const [runningTaskName, setRunningTaskName] = useState(null);
  // A second tap can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  async function runTask(name, task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTaskName(name);
    try {
      await task();
    } catch (error) {
      toast.showError(error);
    } finally {
      isRunningRef.current = false;
      setRunningTaskName(null);
    }
  }

  return { runningTaskName, runTask };
}
