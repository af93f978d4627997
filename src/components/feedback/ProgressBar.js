import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATIONS_MS, createTransition } from '../../design/motion';
import { RADII } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';

const FILL_TRANSITION = createTransition('width', DURATIONS_MS.slide);

/** `progress` is from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width: `${percent}%` }, FILL_TRANSITION]} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    track: {
      height: 6,
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderRadius: RADII.full,
      backgroundColor: colors.border,
    },
    fill: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.accentIcon },
  });
}
