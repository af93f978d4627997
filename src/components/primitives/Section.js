import { StyleSheet, View } from 'react-native';

import { LAYOUT, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { Text } from './Text';

/**
 * A titled group with its own gutter and a hairline below. `titleVariant` is 'heading' on detail
 * screens, 'subheading' in forms and 'label' in settings.
 */
export function Section({
  title,
  titleVariant = 'heading',
  trailing,
  hasDivider = true,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.section, hasDivider && styles.divider, style]} {...viewProps}>
      {title ? (
        <View style={styles.header}>
          <View style={styles.title}>
            <Text
              role="heading"
              variant={titleVariant}
              color={titleVariant === 'label' ? 'textMuted' : 'text'}
            >
              {title}
            </Text>
          </View>
          {trailing}
        </View>
      ) : null}
      {children}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    section: { padding: LAYOUT.gutter, gap: SPACING.lg },
    divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
    title: { flexGrow: 1, flexShrink: 1 },
  });
}
