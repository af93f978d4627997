import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../design/useStyles';

export function Divider({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  });
}
