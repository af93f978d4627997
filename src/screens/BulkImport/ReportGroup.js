import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { SPACING } from '../../design/spacing';

const INITIAL_NAME_COUNT = 3;
const NAMES_PER_PAGE = 50;

/** One reason, with the names of the rows, places or files that it applies to. */
export function ReportGroup({ icon, message, names }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NAME_COUNT);
  const hiddenCount = names.length - visibleCount;
  const moreLabel = `Show ${Math.min(hiddenCount, NAMES_PER_PAGE)} more`;

  return (
    <View style={styles.group}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="textMuted" />
      </View>
      <View style={styles.texts}>
        <Text>{message}</Text>
        {names.slice(0, visibleCount).map((name) => (
          <Text key={name} variant="caption" color="textMuted" numberOfLines={1}>
            {name}
          </Text>
        ))}
        {hiddenCount > 0 ? (
          <Touchable
            label={moreLabel}
            accessibilityHint={message}
            onPress={() => setVisibleCount(visibleCount + NAMES_PER_PAGE)}
            style={styles.moreButton}
          >
            <Text variant="buttonSmall" color="accentText">
              {moreLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.md },
  icon: { paddingTop: 2 },
  texts: { flex: 1, gap: 2 },
  moreButton: { alignSelf: 'flex-start', justifyContent: 'center' },
});
