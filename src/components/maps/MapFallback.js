import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../design/spacing';
import { useColors } from '../../design/useColors';
import { useStyles } from '../../design/useStyles';
import { Text } from '../primitives/Text';

/** A drawn map for a build without map tiles. It fills its parent and centers `children`. */
export function MapFallback({ caption, children }) {
  const styles = useStyles(createStyles);
  const colors = useColors();

  return (
    <View style={styles.surface}>
      <Svg
        viewBox="0 0 320 200"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M-10 62 330 14M-10 128 330 188M88-10 236 210"
          stroke={colors.text}
          strokeOpacity={0.16}
          fill="none"
        />
        <Path
          d="M-10 158C60 96 120 176 196 122S282 64 330 84"
          stroke={colors.success}
          strokeOpacity={0.45}
          strokeWidth={2}
          fill="none"
        />
      </Svg>
      {children}
      {caption ? (
        <Text variant="label" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    surface: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    caption: { position: 'absolute', left: SPACING.md, right: SPACING.md, bottom: SPACING.md },
  });
}
