import { StyleSheet, View } from 'react-native';

import { SelectionMark } from '../../components/primitives/SelectionMark';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { SPACING } from '../../design/spacing';
import { useStyles } from '../../design/useStyles';
import { formatCount } from '../../domain/counts';

export function PlannedThemeRow({ theme, isSelected, hasDivider, onToggle }) {
  const styles = useStyles(createStyles);
  const { id, name, isNew, places, newFields } = theme;
  const summary = `${formatCount(places.length, 'place')} · ${isNew ? 'New theme' : 'Your theme'}`;
  const fieldLabels = newFields.map(({ label }) => label).join(', ');
  const fieldsText = fieldLabels && `${formatCount(newFields.length, 'new field')}: ${fieldLabels}`;

  return (
    <Touchable
      role="checkbox"
      label={`${name}, ${summary}`}
      accessibilityHint={fieldsText}
      aria-checked={isSelected}
      onPress={() => onToggle(id)}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <ThemeIcon theme={theme} size={36} />
      <View style={styles.texts}>
        <Text variant="subheading" color={isSelected ? 'text' : 'textMuted'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
        {fieldsText ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {fieldsText}
          </Text>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.lg,
    },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
    texts: { flex: 1, gap: 2 },
  });
}
