import { useEffect, useState } from 'react';

const RUNNING_STATE = { status: 'running', progress: 0 };

/**
 * Runs `task({signal, onProgress})`, which must be memoized, and aborts it on unmount. `status` is
 * 'running' (with `progress`), 'done' (with `result`) or 'failed' (with `error`).
 */
export function useCancellableTask(task) {
  const [state, setState] = useState(RUNNING_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    let percent = 0;

    function publishState(nextState) {
      if (!controller.signal.aborted) setState(nextState);
    }

    // A task reports each of thousands of items, and only whole percents cause a render.
    function handleProgress(progress) {
      if (Math.floor(progress * 100) === percent) return;
      percent = Math.floor(progress * 100);
      publishState({ status: 'running', progress });
    }

    task({ signal: controller.signal, onProgress: handleProgress }).then(
      (result) => publishState({ status: 'done', result }),
      (error) => publishState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [attemptCount, task]);

  function retry() {
    setState(RUNNING_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry };
}
