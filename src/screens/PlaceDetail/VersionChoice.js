import { StyleSheet, View } from 'react-native';

import { SelectionMark } from '../../components/primitives/SelectionMark';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { RADII, SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';

/** One version of a property that two devices have edited. */
export function VersionChoice({ title, text, isSelected, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      label={`${title}: ${text}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.texts}>
        <Text variant="label" color={isSelected ? 'accentText' : 'textMuted'}>
          {title}
        </Text>
        <Text color={isSelected ? 'text' : 'textSecondary'}>{text}</Text>
      </View>
      <SelectionMark isSelected={isSelected} size={22} />
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      flexDirection: 'row',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADII.medium,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    selectedCard: { borderColor: colors.accentIcon, backgroundColor: colors.accentSubtle },
    texts: { flex: 1, gap: 2 },
  });
}
