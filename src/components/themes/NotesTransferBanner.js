import { formatCount } from '../../domain/counts';
import { formatList } from '../../domain/formatNames';
import { Banner } from '../feedback/Banner';

const MAX_LISTED_LABEL_COUNT = 4;

function formatLabels(labels) {
  const items = labels.slice(0, MAX_LISTED_LABEL_COUNT);
  if (labels.length > items.length) {
    items.push(formatCount(labels.length - items.length, 'more value'));
  }
  return formatList(items);
}

/** Names the values that the chosen theme has no field for. Renders nothing if there are none. */
export function NotesTransferBanner({ labelledValues }) {
  if (labelledValues.length === 0) return null;
  const labels = formatLabels(labelledValues.map(({ label }) => label));

  return (
    <Banner
      tone="accent"
      icon="document-text-outline"
      message={`${labels} will be added to the notes.`}
    />
  );
}
