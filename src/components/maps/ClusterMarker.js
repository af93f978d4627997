import { StyleSheet, View } from 'react-native';

import { getOnThemeColor } from '../../design/colors';
import { withAlpha } from '../../design/colorUtils';
import { RADII, SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { useStyles } from '../../design/useStyles';
import { Text } from '../primitives/Text';

/** The `anchor` of a ClusterMarker: its center. */
export const CLUSTER_MARKER_ANCHOR = { x: 0.5, y: 0.5 };

/** The `element` of a marker for `count` places. Pass `color` when they share one theme. */
export function ClusterMarker({ count, color }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const fillColor = color ?? colors.text;
  const countText = count < 1000 ? String(count) : `${Math.floor(count / 1000)}k+`;
  const size = 32 + countText.length * 4;

  return (
    <View collapsable={false} style={[styles.halo, { backgroundColor: withAlpha(fillColor, 0.3) }]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: fillColor }]}>
        <Text
          variant="buttonSmall"
          allowFontScaling={false}
          style={{ color: getOnThemeColor(fillColor) }}
        >
          {countText}
        </Text>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    halo: { padding: SPACING.xxs, borderRadius: RADII.full },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      borderWidth: 2,
      borderColor: colors.markerBorder,
    },
  });
}
