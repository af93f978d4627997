import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LAYOUT } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { Text } from '../primitives/Text';

/** The `anchor` of a ClusterMarker: its center. */
export const CLUSTER_MARKER_ANCHOR = { x: 0.5, y: 0.5 };

const SIZE = LAYOUT.minTargetSize;
const BORDER_WIDTH = 2;
const RING_WIDTH = 4;
const RING_RADIUS = SIZE / 2 - BORDER_WIDTH - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 1.5;

function layOutArcs(segments, totalCount) {
  const gap = segments.length > 1 ? ARC_GAP : 0;
  let start = 0;
  return segments.map(({ color, count }) => {
    const share = (RING_LENGTH * count) / totalCount;
    const arc = { color, start, length: Math.max(share - gap, share / 2) };
    start += share;
    return arc;
  });
}

/**
 * The `element` of a marker for several places: their count in a ring of `segments`, which are
 * `{color, count}`. It looks the same in both color schemes, since the map draws it only once.
 */
export function ClusterMarker({ segments }) {
  const colors = useColors();
  const totalCount = segments.reduce((sum, { count }) => sum + count, 0);
  const center = SIZE / 2;

  return (
    <View collapsable={false} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={center} cy={center} r={center} fill={colors.markerBorder} />
        {layOutArcs(segments, totalCount).map(({ color, start, length }) => (
          <Circle
            key={color}
            cx={center}
            cy={center}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length, RING_LENGTH]}
            transform={`rotate(${(360 * start) / RING_LENGTH - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      <Text variant="buttonSmall" color="onImage" allowFontScaling={false} style={styles.count}>
        {totalCount < 1000 ? totalCount : `${Math.floor(totalCount / 1000)}k`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { letterSpacing: 0 },
});
