import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Screen } from '../../components/primitives/Screen';
import { LAYOUT, RADII, SPACING } from '../../design/spacing';
import { useApp, useCollection } from '../../store/AppContext';
import { loadCollection } from '../../store/collectionStore';

const CARD_HEIGHT = 270;

/** Stands in for the app while the collection loads, or after it has failed to load. */
export function LaunchScreen() {
  const app = useApp();
  const error = useCollection((collection) => collection.error);

  if (error) {
    return (
      <Screen>
        <ErrorState
          error={error}
          title="Can’t open your places"
          onRetry={() => loadCollection(app)}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Themes" summary="Loading" maxWidth={LAYOUT.gridMaxWidth} />
      <ContentColumn maxWidth={LAYOUT.gridMaxWidth} style={styles.cards}>
        <Skeleton height={CARD_HEIGHT} radius={RADII.large} style={styles.card} />
        <Skeleton height={CARD_HEIGHT} radius={RADII.large} style={styles.card} />
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl },
  // Two cards share a row from the width at which the theme grid has columns.
  card: {
    flexGrow: 1,
    flexBasis: (LAYOUT.wideWindowWidth - 2 * LAYOUT.gutter - SPACING.xl) / 2,
    flexShrink: 1,
  },
});
