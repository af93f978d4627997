import { useEffect, useState } from 'react';

import { useApp } from '../../store/AppContext';
import { planImport } from '../../store/importActions';

/** Reads `files` until the screen closes. `plan` and `error` are both null while reading. */
export function useImportPlan(files) {
  const app = useApp();
  const [outcome, setOutcome] = useState({ plan: null, error: null });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    planImport(app, files, { signal }).then(
      (plan) => !signal.aborted && setOutcome({ plan, error: null }),
      (error) => !signal.aborted && setOutcome({ plan: null, error }),
    );
    return () => controller.abort();
  }, [app, files]);

  return outcome;
}
