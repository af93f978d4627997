import { StyleSheet, View } from 'react-native';

import { getOnThemeColor } from '../../design/colors';
import { RADII } from '../../design/spacing';
import { ThemeGlyph } from './ThemeGlyph';

/** The theme's icon on a circle of its color. */
export function ThemeIcon({ theme, size = 36, style }) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: theme.color }, style]}
    >
      <ThemeGlyph
        icon={theme.icon}
        size={Math.round(size * 0.54)}
        color={getOnThemeColor(theme.color)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
