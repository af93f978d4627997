import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getThemeGradient } from '../../design/colors';
import { ThemeGlyph } from './ThemeGlyph';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** What replaces a missing photo: the theme's icon on a gradient of its color. */
export function ThemeGradient({ theme, iconSize = 48, style }) {
  const gradientColors = useMemo(() => getThemeGradient(theme.color), [theme.color]);

  return (
    <LinearGradient
      colors={gradientColors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.gradient, style]}
    >
      <ThemeGlyph icon={theme.icon} size={iconSize} color="onImage" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
