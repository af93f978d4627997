import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS, createTransition } from '../../design/motion';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useServices } from '../../store/AppContext';
import { RowText } from '../primitives/RowText';
import { Touchable } from '../primitives/Touchable';

const THUMB_TRAVEL = 20;
const TRACK_TRANSITION = createTransition('backgroundColor', DURATIONS_MS.slide);
const THUMB_TRANSITION = createTransition('transform', DURATIONS_MS.slide);

/** A labelled switch. The whole row is the target. */
export function SwitchRow({ label, value, onChange }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const isOn = Boolean(value);

  function toggleValue() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      style={styles.row}
    >
      <RowText title={label} variant="input" />
      <Animated.View style={[styles.track, isOn && styles.trackOn, TRACK_TRANSITION]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, !isMotionReduced && THUMB_TRANSITION]}
        />
      </Animated.View>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    track: {
      width: 46,
      height: 26,
      padding: 3,
      borderRadius: RADII.full,
      backgroundColor: colors.borderStrong,
    },
    trackOn: { backgroundColor: colors.accentIcon },
    thumb: {
      width: 20,
      height: 20,
      borderRadius: RADII.full,
      backgroundColor: colors.background,
      transform: [{ translateX: 0 }],
    },
    thumbOn: { transform: [{ translateX: THUMB_TRAVEL }] },
  });
}
