import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '../../components/primitives/Card';
import { DURATIONS_MS, createEntrance } from '../../design/motion';

const ENTRANCE = createEntrance({ durationMs: DURATIONS_MS.slide, offsetY: 10 });

/** The card above the tab bar. It shrinks to the space below the chips. */
export function MapCard({ style, ...cardProps }) {
  return (
    <Animated.View style={[styles.shrinkable, ENTRANCE]}>
      <Card isFloating style={[styles.shrinkable, style]} {...cardProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
