import { StyleSheet, View } from 'react-native';

import { Hero } from '../../components/places/Hero';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Text } from '../../components/primitives/Text';
import { ThemeIcon } from '../../components/themes/ThemeIcon';
import { LAYOUT, SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { UNSORTED_THEME } from '../../store/collectionViews';

export function ThemeHeader({ theme, placeCount, photos, height }) {
  return (
    <>
      <Hero height={height} theme={theme} photos={photos} />
      <ContentColumn style={styles.titles}>
        <View style={styles.summary}>
          <ThemeIcon theme={theme} size={28} />
          <Text variant="label" color="textSecondary">
            {formatCount(placeCount, 'place')}
          </Text>
        </View>
        <Text role="heading" variant="display" numberOfLines={2}>
          {theme.name}
        </Text>
        {theme === UNSORTED_THEME ? (
          <Text color="textSecondary">
            These places’ theme was deleted on another device. Press and hold a place to move it.
          </Text>
        ) : null}
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { marginTop: -LAYOUT.heroTitleOverlap, gap: SPACING.sm, paddingBottom: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
