import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/primitives/Chip';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Divider } from '../../components/primitives/Divider';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatInteger } from '../../domain/counts';
import { describeFilter } from './describeFilter';

export function FilterBar({ listedCount, placeCount, filter, fields, onPress, ...viewProps }) {
  const description = describeFilter(filter, fields).join(' · ');

  return (
    <View {...viewProps}>
      <ContentColumn>
        <View style={styles.row}>
          <Text variant="label" color="textMuted" aria-live="polite" style={styles.count}>
            {formatInteger(listedCount)} of {formatInteger(placeCount)}
          </Text>
          <View style={styles.chip}>
            <Chip
              icon="options-outline"
              label={description || 'Filter'}
              accessibilityLabel={description ? `Filter: ${description}` : 'Filter'}
              isSelected={description !== ''}
              onPress={onPress}
            />
          </View>
        </View>
        <Divider />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.xxs,
  },
  count: { flexShrink: 0 },
  chip: { flexShrink: 1 },
});
