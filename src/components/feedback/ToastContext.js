import { createContext, useContext } from 'react';

export const ToastActionsContext = createContext(null);

export const ToastHostContext = createContext(null);

/**
 * Returns a stable {showSuccess(message, options), showInfo(message, options), showError(error,
 * options)}. `options.action` is {label, onPress}, such as Undo.
 */
export function useToast() {
  return useContext(ToastActionsContext);
}
