import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ContentColumn } from '../../components/primitives/ContentColumn';
import { ListCell } from '../../components/primitives/ListCell';
import { LAYOUT, SPACING } from '../../design/spacing';
import { ThemeGridItem } from './ThemeGridItem';

const HALF_GAP = SPACING.xl / 2;

function getColumnCount(windowWidth) {
  if (windowWidth >= LAYOUT.threeColumnWindowWidth) return 3;
  return windowWidth >= LAYOUT.wideWindowWidth ? 2 : 1;
}

export function ThemeGrid({ themes, onThemePress, onMorePress }) {
  const columnCount = getColumnCount(useWindowDimensions().width);

  const renderItem = useCallback(
    ({ item }) => (
      <ThemeGridItem
        theme={item}
        hasFixedAspectRatio={columnCount > 1}
        onPress={onThemePress}
        onMorePress={onMorePress}
        style={styles.card}
      />
    ),
    [columnCount, onMorePress, onThemePress],
  );

  return (
    <ContentColumn maxWidth={LAYOUT.gridMaxWidth} hasGutter={false} style={styles.column}>
      <FlashList
        data={themes}
        numColumns={columnCount}
        keyExtractor={(theme) => theme.id}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        contentContainerStyle={styles.content}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { paddingHorizontal: LAYOUT.gutter - HALF_GAP, paddingBottom: SPACING.lg },
  card: { marginHorizontal: HALF_GAP, marginBottom: SPACING.xl },
});
