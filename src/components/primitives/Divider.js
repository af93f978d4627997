import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../design/useStyles';

export function Divider() {
  const styles = useStyles(createStyles);

  return <View style={styles.divider} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  });
}
