import { useCallback, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '../design/spacing';

/**
 * Tracks whether a hero of `heroHeight` has scrolled under the navigation bar. Pass `onScroll` to
 * the list and `isBarSolid` to the bar. `barHeight` includes the top safe area.
 */
export function useHeroScroll(heroHeight) {
  const barHeight = useSafeAreaInsets().top + LAYOUT.navigationBarHeight;
  const [isBarSolid, setIsBarSolid] = useState(false);
  // The title overlaps the hero's lower edge, so it reaches the bar before that edge does.
  const thresholdY = Math.max(heroHeight - barHeight - LAYOUT.heroTitleOverlap, 0);

  const onScroll = useCallback(
    (event) => setIsBarSolid(event.nativeEvent.contentOffset.y > thresholdY),
    [thresholdY],
  );

  return { isBarSolid, barHeight, onScroll };
}
