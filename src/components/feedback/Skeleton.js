import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATIONS_MS, createEntrance } from '../../design/motion';
import { RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Pulse } from './Pulse';

const DELAYED_ENTRANCE = createEntrance({
  durationMs: DURATIONS_MS.fade,
  delayMs: DURATIONS_MS.skeletonDelay,
});

/** A block in the shape of content that is loading. It appears only if the wait is noticeable. */
export function Skeleton({ width = '100%', height, radius = RADII.small, style }) {
  const styles = useStyles(createStyles);

  return (
    <Animated.View aria-hidden style={[{ width, height }, style, DELAYED_ENTRANCE]}>
      <Pulse variant="skeleton" style={[styles.block, { borderRadius: radius }]} />
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // Translucent, so that it shows on the background and on a surface alike.
    block: { flex: 1, backgroundColor: colors.divider },
  });
}
