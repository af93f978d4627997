import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withAlpha } from '../../design/colorUtils';
import { LAYOUT } from '../../design/spacing';
import { useColors } from '../../design/useColors';

const ALPHAS = [0.65, 0.52, 0.15, 0];
const LOCATIONS = [0, 0.3, 0.7, 1];

/** Darkens the top of a hero, so that the light status bar is legible even over a white sky. */
export function StatusBarScrim() {
  const { imageScrim } = useColors();
  const height = useSafeAreaInsets().top + LAYOUT.navigationBarHeight;

  return (
    <LinearGradient
      colors={ALPHAS.map((alpha) => withAlpha(imageScrim, alpha))}
      locations={LOCATIONS}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
