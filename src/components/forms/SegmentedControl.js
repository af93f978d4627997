import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS, createTransition } from '../../design/motion';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { useServices } from '../../store/AppContext';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const INDICATOR_TRANSITION = createTransition('left', DURATIONS_MS.slide);

/** `options` is a list of {value, label}. Each segment has the role 'tab'. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const indicatorPosition = {
    left: `${selectedIndex * segmentPercent}%`,
    width: `${segmentPercent}%`,
  };

  function selectOption(option) {
    if (option.value === value) return;
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <Animated.View
        style={[styles.indicatorCell, indicatorPosition, !isMotionReduced && INDICATOR_TRANSITION]}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={index === selectedIndex}
          feedback="icon"
          onPress={() => selectOption(option)}
          style={styles.segment}
        >
          <Text
            variant="chip"
            color={index === selectedIndex ? 'background' : 'textMuted'}
            align="center"
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADII.full,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    indicatorCell: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xxs },
    indicator: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.text },
    segment: { flex: 1, justifyContent: 'center', padding: SPACING.sm },
  });
}
