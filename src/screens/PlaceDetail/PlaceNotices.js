import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { LAYOUT, SPACING } from '../../design/spacing';
import { useCollection } from '../../store/AppContext';
import { KeptVersionSheet } from './KeptVersionSheet';

/** Banners for edits that are not part of the place: a draft, and an edit that lost in a sync. */
export function PlaceNotices({ place, onContinueEditing }) {
  const hasDraft = useCollection((collection) => collection.draftById.has(place.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {hasDraft ? (
        <Banner
          tone="accent"
          icon="create-outline"
          message="You have unsaved changes."
          action={{ label: 'Continue editing', onPress: onContinueEditing }}
          style={styles.banner}
        />
      ) : null}
      {place.keptVersion ? (
        <Banner
          icon="git-compare-outline"
          message="An edit on another device replaced yours. Your version was kept."
          action={{
            label: 'View',
            accessibilityLabel: 'View your version',
            onPress: () => setIsSheetOpen(true),
          }}
          style={styles.banner}
        />
      ) : null}
      <KeptVersionSheet
        isOpen={isSheetOpen && Boolean(place.keptVersion)}
        place={place}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: LAYOUT.gutter, marginBottom: SPACING.xl },
});
