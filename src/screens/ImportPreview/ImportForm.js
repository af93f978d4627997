import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastContext';
import { FormFooter } from '../../components/forms/FormFooter';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { NotesTransferBanner } from '../../components/themes/NotesTransferBanner';
import { SPACING } from '../../design/spacing';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useApp, useCollection } from '../../store/AppContext';
import {
  findMatchingTheme,
  importReceivedPlace,
  transferReceivedValues,
} from '../../store/spotImportActions';
import { SummaryCard } from './SummaryCard';
import { ThemeChoice } from './ThemeChoice';

// In a lower window, or with larger text, a pinned banner would crowd out the theme choice.
const MIN_HEIGHT_FOR_PINNED_BANNER = 700;

function getDefaultTheme(receivedPlace, matchingTheme) {
  const isUsable =
    matchingTheme && !transferReceivedValues(receivedPlace, matchingTheme).exceedsNotesLimit;
  return isUsable ? matchingTheme : receivedPlace.newTheme;
}

export function ImportForm({ receivedPlace }) {
  const app = useApp();
  const navigation = useNavigation();
  const toast = useToast();
  const { height, fontScale } = useWindowDimensions();
  const [chosenThemeId, setChosenThemeId] = useState(null);
  const allThemes = useCollection((collection) => collection.themes);
  const { newTheme, placeId } = receivedPlace;

  // The import itself adds `newTheme`, which must not show up as one more choice.
  const themes = useMemo(
    () => allThemes.filter(({ id }) => id !== newTheme.id),
    [allThemes, newTheme],
  );
  const matchingTheme = useMemo(
    () => findMatchingTheme(themes, receivedPlace),
    [themes, receivedPlace],
  );
  const selectedTheme =
    [newTheme, ...themes].find(({ id }) => id === chosenThemeId) ??
    getDefaultTheme(receivedPlace, matchingTheme);
  const { unmatchedValues } = transferReceivedValues(receivedPlace, selectedTheme);
  const transferBanner = <NotesTransferBanner labelledValues={unmatchedValues} />;
  const isBannerPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_BANNER;

  const { runSave, isSaving, errorMessage } = useSaveAction(async () => {
    await importReceivedPlace(app, receivedPlace, selectedTheme.id);
    toast.showSuccess(`Added to ${selectedTheme.name}`);
    // Above an open editor, the navigator presents Place detail as a modal, and the editor stays.
    if (navigation.isFocused()) navigation.replace('PlaceDetail', { placeId });
  });

  return (
    <>
      <ScrollView>
        <ContentColumn style={styles.content}>
          {receivedPlace.isPhotoDamaged ? (
            <Banner
              icon="image-outline"
              message="The photo in this file is damaged. The place will be imported without it."
            />
          ) : null}
          <SummaryCard receivedPlace={receivedPlace} theme={selectedTheme} />
          <ThemeChoice
            themes={themes}
            matchingTheme={matchingTheme}
            newTheme={newTheme}
            selectedTheme={selectedTheme}
            onSelect={(theme) => setChosenThemeId(theme.id)}
          />
          {isBannerPinned ? null : transferBanner}
        </ContentColumn>
      </ScrollView>
      <FormFooter label="Import" error={errorMessage} isLoading={isSaving} onPress={runSave}>
        {isBannerPinned ? transferBanner : null}
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingVertical: SPACING.xl },
});
