import { EmptyState } from '../../components/feedback/EmptyState';
import { formatCount } from '../../domain/counts';
import { describeFilter } from './describeFilter';

/** Explains an empty list: `filter` hides every place or, when it is null, there are none. */
export function NoPlacesState({ theme, filter, onAddPlace, onClearFilter }) {
  if (!filter) {
    return (
      <EmptyState
        isInline
        icon="location-outline"
        title="No places yet"
        message={onAddPlace ? 'Add one you love, or one you want to try.' : null}
        action={onAddPlace ? { label: 'Add place', onPress: onAddPlace } : null}
      />
    );
  }

  const isRatingOnly = filter.minRating > 0 && describeFilter(filter, theme.fields).length === 1;

  return (
    <EmptyState
      isInline
      icon="options-outline"
      title={
        isRatingOnly
          ? `No places with ${formatCount(filter.minRating, 'star')} or more`
          : 'No places match this filter'
      }
      secondaryAction={{ label: 'Clear filter', onPress: onClearFilter }}
    />
  );
}
