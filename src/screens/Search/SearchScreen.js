import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Divider } from '../../components/primitives/Divider';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { searchPlaces } from '../../domain/search/searchPlaces';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFocusedCollection } from '../../hooks/useFocusedCollection';
import { ResultList } from './ResultList';
import { ResultSkeleton } from './ResultSkeleton';
import { SearchHeader } from './SearchHeader';
import { useSearchIndex } from './useSearchIndex';
import { useSuggestedPlaces } from './useSuggestedPlaces';

// The no-match message quotes the query.
const MAX_QUERY_LENGTH = 200;

function summarizeGroups(groups) {
  if (!groups) return 'Searching…';
  if (groups.length === 0) return 'No results';
  const resultCount = groups.reduce((count, { places }) => count + places.length, 0);
  return `${formatCount(resultCount, 'result')} in ${formatCount(groups.length, 'theme')}`;
}

export function SearchScreen({ navigation }) {
  const collection = useFocusedCollection();
  const { places } = collection;
  const index = useSearchIndex(collection);
  const [text, setText] = useState('');
  // Not a deferred value: FlashList changes its layouts while rendering, so it throws when an event
  // arrives during a render that has been interrupted.
  const query = text.trim();

  const suggestions = useSuggestedPlaces(places);
  const groups = useMemo(() => index && searchPlaces(index, query), [index, query]);
  const summary = query ? summarizeGroups(groups) : suggestions.title;
  useAnnouncement(query && summary);

  function renderResults() {
    if (query && !groups) return <ResultSkeleton />;
    if (query && groups.length === 0) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            isInline
            icon="search-outline"
            title="No matches"
            message={`Nothing in your places matches “${query}”.`}
            secondaryAction={{ label: 'Clear search', onPress: () => setText('') }}
          />
        </ScrollView>
      );
    }
    return (
      <ResultList
        collection={collection}
        query={query}
        groups={query ? groups : suggestions.groups}
      />
    );
  }

  if (places.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Search" />
        <EmptyState
          icon="search-outline"
          title="Nothing to search yet"
          message="Save a place, then find it here by its name, notes or address."
          action={{ label: 'Go to themes', onPress: () => navigation.navigate('Themes') }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <SearchHeader placeCount={places.length} />
      <ContentColumn style={styles.searchBar}>
        <SearchField
          label="Search your places"
          placeholder="Names, notes, addresses…"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <View style={styles.summary}>
          <Text variant="label" color="textMuted">
            {summary}
          </Text>
          <Divider />
        </View>
      </ContentColumn>
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { gap: SPACING.lg },
  summary: { gap: SPACING.md },
});
