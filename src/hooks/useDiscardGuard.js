import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Asks before an editor with changes is left by its close button, a swipe or system back.
 * Spread `dialogProps` on a ConfirmDialog, and call `disableGuard` before leaving after a save.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  function disableGuard() {
    isDisabledRef.current = true;
  }

  const dialogProps = {
    isOpen: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirm: discardChanges,
    onCancel: () => setBlockedAction(null),
  };
  return { dialogProps, disableGuard };
}
