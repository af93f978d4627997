import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { formatCount } from '../../domain/counts';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatCoordinates } from '../../domain/geo';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../store/AppContext';
import { SuggestionRow } from './SuggestionRow';

const MAX_SUGGESTION_COUNT = 5;

const NOTICES = {
  loading: { title: 'Searching…', isLoading: true },
  ready: {
    icon: 'search-outline',
    title: 'No matches',
    caption: 'Check the spelling, or add the town.',
  },
  failed: {
    icon: 'cloud-offline-outline',
    caption: 'Pasted coordinates and map links still work.',
  },
  shortLink: {
    icon: 'link-outline',
    title: 'Short links don’t include the location',
    caption: 'Open it in a browser and copy the full link, or search by name.',
  },
  unlocatedLink: {
    icon: 'link-outline',
    title: 'This link doesn’t include the location',
    caption: 'Search by name or address instead.',
  },
};

function getNotice({ status, results, error }) {
  if (results.length > 0) return null;
  return error ? { ...NOTICES.failed, title: getErrorMessage(error) } : NOTICES[status];
}

/** `suggestions` is from `useSuggestions`. `onSearch` replaces the text of the search field. */
export function SuggestionCard({ suggestions, isFloating = true, onChoose, onSearch }) {
  const { status, error, linkName, needsAttribution, retry } = suggestions;
  const isOnline = useIsOnline();
  const results = suggestions.results.slice(0, MAX_SUGGESTION_COUNT);
  const notice = getNotice(suggestions);
  const summary = notice?.title ?? formatCount(results.length, 'suggestion');
  useAnnouncement(status !== 'loading' && summary);

  return (
    <Card isFloating={isFloating} isPadded={false} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        {notice ? <SuggestionRow {...notice} /> : null}
        {results.map((result, index) => (
          <SuggestionRow
            key={index}
            icon="location-outline"
            title={result.name || 'Drop a pin here'}
            caption={result.address || formatCoordinates(result)}
            hasDivider={index > 0}
            onPress={() => onChoose(result)}
          />
        ))}
        {error && isOnline ? (
          <SuggestionRow icon="refresh-outline" title="Try again" hasDivider onPress={retry} />
        ) : null}
        {linkName ? (
          <SuggestionRow
            icon="search-outline"
            title={`Search for “${linkName}”`}
            hasDivider
            onPress={() => onSearch(linkName)}
          />
        ) : null}
      </ScrollView>
      {needsAttribution ? (
        <Text variant="caption" color="textMuted" align="right" style={styles.attribution}>
          © OpenStreetMap contributors
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  rows: { paddingHorizontal: SPACING.lg },
  attribution: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
