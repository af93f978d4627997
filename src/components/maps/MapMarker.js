import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../../design/colors';
import { withAlpha } from '../../design/colorUtils';
import { LAYOUT, RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { ThemeIcon } from '../themes/ThemeIcon';

const TAIL_HEIGHT = 8;
const TAIL_SIZE = 14;
const HALO_WIDTH = 3;

/** The `anchor` of a MapMarker: the tip of its tail. */
export const MAP_MARKER_ANCHOR = { x: 0.5, y: 1 };

/** The `element` of a place's marker. It is static, because the map draws it into a bitmap. */
export function MapMarker({ theme, isSelected = false }) {
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.tail, { backgroundColor: theme.color }]} />
      <View style={[styles.halo, isSelected && { backgroundColor: withAlpha(theme.color, 0.35) }]}>
        <ThemeIcon theme={theme} size={isSelected ? 44 : 32} style={styles.circle} />
      </View>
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
      paddingBottom: TAIL_HEIGHT - HALO_WIDTH,
    },
    halo: { padding: HALO_WIDTH, borderRadius: RADII.full },
    circle: { borderWidth: 2, borderColor: colors.markerBorder, boxShadow: SHADOWS.small },
    // A square behind the circle, rotated so that its corner touches the frame's lower edge.
    tail: {
      position: 'absolute',
      bottom: (TAIL_SIZE * (Math.SQRT2 - 1)) / 2,
      width: TAIL_SIZE,
      height: TAIL_SIZE,
      borderWidth: 2,
      borderColor: colors.markerBorder,
      transform: [{ rotate: '45deg' }],
    },
  });
}
