import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { DURATIONS_MS } from '../../design/motion';
import { getErrorMessage } from '../../domain/errorMessages';
import { useServices } from '../../store/AppContext';
import { Toast } from './Toast';
import { ToastActionsContext, ToastHostContext } from './ToastContext';

/** Shows one toast at a time; a new one replaces the last. It needs the app context above it. */
export function ToastProvider({ children }) {
  const { clock, haptics } = useServices();
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);
  const toastCountRef = useRef(0);

  const actions = useMemo(() => {
    function showToast(tone, message, { action } = {}) {
      const isLong = tone === 'error' || action;
      const holdMs = isLong ? DURATIONS_MS.toastLongHold : DURATIONS_MS.toastHold;
      toastCountRef.current += 1;
      setToast({ id: toastCountRef.current, tone, message, action, holdMs });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      showInfo: (message, options) => showToast('info', message, options),
      showSuccess(message, options) {
        haptics.playSuccess();
        showToast('success', message, options);
      },
      showError(error, options) {
        haptics.playError();
        showToast('error', getErrorMessage(error), options);
      },
    };
  }, [haptics]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = clock.setTimeout(() => setToast(null), toast.holdMs + DURATIONS_MS.toastOut);
    return () => clock.clearTimeout(timer);
  }, [clock, toast]);

  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const topHostId = hostIds.at(-1);
  const toastElement = toast ? (
    <Toast key={toast.id} toast={toast} onDismiss={() => setToast(null)} />
  ) : null;

  return (
    <ToastActionsContext value={actions}>
      <ToastHostContext value={{ registerHost, topHostId, toastElement }}>
        {children}
        {toast && !topHostId ? <RootOverlay key={toast.id}>{toastElement}</RootOverlay> : null}
      </ToastHostContext>
    </ToastActionsContext>
  );
}

// iOS presents modal screens above the root view, so the toast has to attach to the window.
function RootOverlay({ children }) {
  if (Platform.OS !== 'ios') return children;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
