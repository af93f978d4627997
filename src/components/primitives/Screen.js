import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../design/useStyles';

/** The root of a screen. Headers and footers handle the top and bottom safe areas. */
export function Screen({ isFullBleed = false, ...viewProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sidePadding = isFullBleed ? null : { paddingLeft: insets.left, paddingRight: insets.right };

  return <View style={[styles.screen, sidePadding]} {...viewProps} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
}
