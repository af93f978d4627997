import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Spinner } from '../../components/primitives/Spinner';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';

/** A choice if it has `onPress`, otherwise a notice, whose text is never cut. */
export function SuggestionRow({ icon, title, caption, isLoading, hasDivider, onPress }) {
  const styles = useStyles(createStyles);
  const rowStyle = [styles.row, hasDivider && styles.divider];

  const content = (
    <>
      {isLoading ? <Spinner /> : <Icon name={icon} color={onPress ? 'accentIcon' : 'textMuted'} />}
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" numberOfLines={onPress ? 2 : undefined}>
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={[rowStyle, styles.notice]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={caption ? `${title}, ${caption}` : title} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    notice: { paddingVertical: SPACING.lg },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
    texts: { flex: 1 },
  });
}
