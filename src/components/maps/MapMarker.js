import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { withAlpha } from '../../design/colorUtils';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { ThemeIcon } from '../themes/ThemeIcon';

const TAIL_HEIGHT = 8;
const HALO_WIDTH = 3;

/** The `anchor` of a MapMarker: the tip of its tail. */
export const MAP_MARKER_ANCHOR = { x: 0.5, y: 1 };

/** The `element` of a place's marker. It is static, because the map draws it into a bitmap. */
export function MapMarker({ theme, isSelected = false }) {
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.halo, isSelected && { backgroundColor: withAlpha(theme.color, 0.35) }]}>
        <ThemeIcon theme={theme} size={isSelected ? 44 : 32} style={styles.circle} />
      </View>
      <View style={styles.tail} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // Android clips the bitmap to this frame, so it includes the halo and the shadow.
    frame: {
      minWidth: LAYOUT.minTargetSize,
      minHeight: LAYOUT.minTargetSize,
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    halo: { padding: HALO_WIDTH, borderRadius: RADII.full },
    circle: { borderWidth: 2, borderColor: colors.markerBorder, boxShadow: SHADOWS.small },
    tail: {
      marginTop: -HALO_WIDTH - 1,
      borderTopWidth: TAIL_HEIGHT,
      borderLeftWidth: 5,
      borderRightWidth: 5,
      borderTopColor: colors.markerBorder,
      borderLeftColor: colors.transparent,
      borderRightColor: colors.transparent,
    },
  });
}
