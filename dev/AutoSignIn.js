import { useEffect, useRef } from 'react';

import { useToast } from '../src/components/feedback/ToastContext';
import { useApp, useCollection, useIsOnline } from '../src/store/AppContext';
import { turnOnSync } from '../src/store/syncActions';

/** Signs in once a launch, even with a stored session: restarted emulators no longer know it. */
export function AutoSignIn() {
  const app = useApp();
  const toast = useToast();
  const isReady = useCollection(({ status }) => status === 'ready');
  const isOnline = useIsOnline();
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (!isReady || !isOnline || hasStartedRef.current) return;
    hasStartedRef.current = true;
    turnOnSync(app).catch(toast.showError);
  }, [app, isOnline, isReady, toast]);

  return null;
}
