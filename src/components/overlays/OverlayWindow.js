import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '../feedback/ToastHost';

/**
 * Draws `children` above every screen and the tab bar, and keeps the screen reader inside them.
 * iOS uses no Modal, because a view controller cannot present a modal screen or a share sheet
 * while it presents or dismisses a Modal. `onRequestClose` is system back or the escape gesture.
 */
export function OverlayWindow({ isClosing = false, onRequestClose, children }) {
  useLayoutEffect(() => {
    // The keyboard of the screen below would cover the overlay. A Modal hides it by itself.
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  // FullWindowOverlay ignores the index of a child, so it gets one that is never flattened.
  const content = (
    <GestureHandlerRootView collapsable={false} style={[styles.fill, isClosing && styles.inert]}>
      <View aria-hidden={isClosing} onAccessibilityEscape={onRequestClose} style={styles.fill}>
        {children}
      </View>
      {isClosing ? null : <ToastHost />}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
