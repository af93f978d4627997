import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';

/** `isFloating` is for cards over a map. `isPadded={false}` lets an image reach the edges. */
export function Card({ isFloating = false, isPadded = true, style, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[isFloating ? styles.floating : styles.flat, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    flat: {
      overflow: 'hidden',
      borderRadius: RADII.large,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    floating: {
      borderRadius: RADII.large,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
      boxShadow: SHADOWS.floating,
    },
    padded: { padding: SPACING.xl },
  });
}
