import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATIONS_MS, createEntrance, createTransition } from '../../design/motion';
import { useStyles } from '../../design/useStyles';

const ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.sheet });
const FADE_TRANSITION = createTransition('opacity', DURATIONS_MS.sheet);

export function Backdrop({ isVisible, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity: isVisible ? 1 : 0 }, ENTRANCE, FADE_TRANSITION]}
    >
      <Pressable role="button" aria-label="Dismiss" onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
  });
}
