import { EmptyState } from '../../components/feedback/EmptyState';
import { formatCount, formatInteger } from '../../domain/counts';

/** `queue` is from `useLocationQueue`, with no place left to show. */
export function QueueEndState({ queue: { totalCount, locatedCount, reviewSkipped }, onClose }) {
  const skippedCount = totalCount - locatedCount;
  const doneAction = { label: 'Done', onPress: onClose };

  if (skippedCount > 0) {
    return (
      <EmptyState
        icon="location-outline"
        overline={`${formatInteger(locatedCount)} pinned`}
        title={`${formatCount(skippedCount, 'place')} skipped`}
        message="Skipped places stay in your collection. Come back any time, or drop a pin while editing a place."
        action={doneAction}
        secondaryAction={{ label: 'Go through them again', onPress: reviewSkipped }}
      />
    );
  }
  return (
    <EmptyState
      tone="success"
      overline={locatedCount > 0 ? `${formatInteger(locatedCount)} pinned` : null}
      title="All on the map"
      message="Every place here has a location."
      action={doneAction}
    />
  );
}
