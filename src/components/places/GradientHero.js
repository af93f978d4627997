import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { ThemeGradient } from '../themes/ThemeGradient';
import { StatusBarScrim } from './StatusBarScrim';

const LEDGE_HEIGHT = LAYOUT.heroTitleOverlap + LAYOUT.gutter;
const MAX_ICON_SIZE = 56;

/**
 * The hero of a screen without a photo. A fade would turn the gradient gray on a light background,
 * so it ends at a ledge that holds the overlapping title.
 */
export function GradientHero({ height, theme }) {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top;
  const iconSize = Math.min(MAX_ICON_SIZE, (height - paddingTop - LEDGE_HEIGHT) / 2);

  return (
    <View style={{ height }}>
      <ThemeGradient theme={theme} iconSize={iconSize} style={[styles.gradient, { paddingTop }]} />
      <StatusBarScrim />
      <View style={styles.ledge} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    gradient: { flex: 1, marginBottom: -RADII.sheet, paddingBottom: RADII.sheet },
    ledge: {
      height: LEDGE_HEIGHT,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
  });
}
