import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, SPRING_CONFIG } from '../../design/motion';
import { useServices } from '../../store/AppContext';
import { Touchable } from './Touchable';

/** One option among several, such as a star or a swatch. It springs and ticks when chosen. */
export function ChoiceTouchable({ isSelected, onPress, children, ...touchableProps }) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(
      withSequence(
        withTiming(0.92, { duration: DURATIONS_MS.press }),
        withSpring(1, SPRING_CONFIG),
      ),
    );
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="icon"
      onPress={handlePress}
      style={styles.cell}
      {...touchableProps}
    >
      <Animated.View style={scaleStyle}>{children}</Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
