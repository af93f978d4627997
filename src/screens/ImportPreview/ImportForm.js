import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { useToast } from '../../components/feedback/ToastContext';
import { FormFooter } from '../../components/forms/FormFooter';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useApp, useCollection } from '../../store/AppContext';
import {
  findMatchingTheme,
  importReceivedPlace,
  transferReceivedValues,
} from '../../store/spotImportActions';
import { SummaryCard } from './SummaryCard';
import { ThemeChoice } from './ThemeChoice';

const MAX_LISTED_LABEL_COUNT = 4;

function describeUnmatchedValues(unmatchedValues) {
  const labels = unmatchedValues.map(({ label }) => label);
  const items = labels.slice(0, MAX_LISTED_LABEL_COUNT);
  if (labels.length > items.length) {
    items.push(formatCount(labels.length - items.length, 'more value'));
  }
  const list = items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];
  return `${list} will be added to the notes.`;
}

function getDefaultTheme(receivedPlace, matchingTheme) {
  const isUsable =
    matchingTheme && !transferReceivedValues(receivedPlace, matchingTheme).exceedsNotesLimit;
  return isUsable ? matchingTheme : receivedPlace.newTheme;
}

export function ImportForm({ receivedPlace }) {
  const app = useApp();
  const navigation = useNavigation();
  const toast = useToast();
  const { runningTaskName, runTask } = useExclusiveTask();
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

  async function importPlace() {
    await importReceivedPlace(app, receivedPlace, selectedTheme.id);
    toast.showSuccess(`Added to ${selectedTheme.name}`);
    // Above an open editor, the navigator presents Place detail as a modal, and the editor stays.
    if (navigation.isFocused()) navigation.replace('PlaceDetail', { placeId });
  }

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
        </ContentColumn>
      </ScrollView>
      <FormFooter
        label="Import"
        isLoading={runningTaskName !== null}
        onPress={() => runTask('import', importPlace)}
      >
        {unmatchedValues.length > 0 ? (
          <Banner
            tone="accent"
            icon="document-text-outline"
            message={describeUnmatchedValues(unmatchedValues)}
          />
        ) : null}
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl, paddingVertical: SPACING.xl },
});
