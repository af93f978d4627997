import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { LAYOUT, SPACING } from '../../design/spacing';
import { parseDraftChanges } from '../../domain/placeDraft';
import { useCollection } from '../../store/AppContext';
import { useSync } from '../../store/syncStore';

function selectLatestDraft({ draftById }) {
  return [...draftById.values()].sort((first, second) =>
    first.updatedAt < second.updatedAt ? 1 : -1,
  )[0];
}

/** The offline notice, and the latest unsaved place. The next one follows when that is done. */
export function ThemesNotices() {
  const navigation = useNavigation();
  const isOffline = useSync((sync) => sync.status === 'offline');
  const draft = useCollection(selectLatestDraft);
  const savedName = useCollection(({ placeById }) => placeById.get(draft?.id)?.name);
  if (!isOffline && !draft) return null;

  const name = (draft && parseDraftChanges(draft).name?.trim()) || savedName;

  return (
    <ContentColumn maxWidth={LAYOUT.gridMaxWidth} style={styles.notices}>
      {isOffline ? (
        <Banner icon="cloud-offline-outline" message="Offline. Changes will sync later." />
      ) : null}
      {draft ? (
        <Banner
          tone="accent"
          icon="create-outline"
          message={name ? `“${name}” isn’t saved yet.` : 'A new place isn’t saved yet.'}
          action={{
            label: 'Continue editing',
            onPress: () => navigation.navigate('PlaceEditor', { placeId: draft.id }),
          }}
        />
      ) : null}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});
