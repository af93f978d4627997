import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TOP_GAP = 10;

/** A layer of controls over a full-screen map. Touches between its children reach the map. */
export function MapOverlay({ style, children }) {
  const insets = useSafeAreaInsets();
  const frame = { top: insets.top + TOP_GAP, left: insets.left, right: insets.right };

  return <View style={[styles.overlay, frame, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
});
