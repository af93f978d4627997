import { getMapLinkName, parseLocationText } from '../../../domain/locationText';
import { readText } from '../candidate';
import { WEB_LINK } from '../descriptions';

/** Keeps a Takeout link, and takes from it the name and position that `candidate` lacks. */
export function applyTakeoutLink(candidate, value) {
  // Google leaves the text of a "?q=" link unencoded.
  const link = readText(value).replaceAll(' ', '%20');
  if (!WEB_LINK.test(link)) return;
  candidate.sourceLink = link;
  candidate.position ??= parseLocationText(link);
  candidate.name ||= getMapLinkName(link) ?? '';
}
