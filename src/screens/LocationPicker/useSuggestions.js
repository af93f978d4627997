import {
  getMapLinkName,
  hasMapLink,
  hasShortMapLink,
  parseLocationText,
} from '../../domain/locationText';
import { useAddressSearch } from '../../hooks/useAddressSearch';

/**
 * Extends `useAddressSearch` to pasted coordinates and map links, which are read on the device and
 * never sent. A link without a position has the `status` 'shortLink' or 'unlocatedLink', and a
 * `linkName` to search for, if it came with one.
 */
export function useSuggestions(text, getNearPosition) {
  const position = parseLocationText(text);
  const isLink = hasMapLink(text);
  const search = useAddressSearch(position || isLink ? '' : text, getNearPosition);
  const linkName = getMapLinkName(text);

  if (position) {
    return { status: 'ready', results: [{ ...position, name: linkName, address: null }] };
  }
  if (isLink) {
    return { status: hasShortMapLink(text) ? 'shortLink' : 'unlocatedLink', results: [], linkName };
  }
  return { ...search, needsAttribution: search.results.length > 0 };
}
