import { View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';

/** With less height than this, the header would leave no room for two results. */
const MIN_VISIBLE_HEIGHT = 450;

/** Collapses on a small phone while the keyboard is open, and in landscape. */
export function SearchHeader({ placeCount }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const visibleHeight = useWindowDimensions().height - keyboardHeight;

  if (visibleHeight < MIN_VISIBLE_HEIGHT)
    return <View style={{ height: insets.top + SPACING.sm }} />;
  return <ScreenHeader title="Search" summary={formatCount(placeCount, 'place')} />;
}
