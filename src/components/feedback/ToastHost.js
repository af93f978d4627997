import { useContext, useEffect, useId } from 'react';

import { ToastHostContext } from './ToastContext';

/** Draws the toast inside an overlay, which would otherwise cover it. The newest host wins. */
export function ToastHost() {
  const { registerHost, topHostId, toastElement } = useContext(ToastHostContext);
  const hostId = useId();

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return hostId === topHostId ? toastElement : null;
}
