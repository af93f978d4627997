import { hasMapLink } from '../../../domain/locationText';
import { createCandidate, readText } from '../candidate';
import { findRole, getLabelKey } from '../table/columns';
import { applyTakeoutLink } from './takeoutLink';

const URL_COLUMN_INDEX = 2;
const MAX_COLUMN_COUNT = 5;

/**
 * Takeout writes "Title,Note,URL" and then "Comment" or "Tags,Comment", translated except for
 * "URL". A spreadsheet such as "Name,Address,URL" has labels that Takeout never uses.
 */
export function isTakeoutHeader(labels) {
  return (
    labels.filter(Boolean).length <= MAX_COLUMN_COUNT &&
    labels[URL_COLUMN_INDEX]?.toUpperCase() === 'URL' &&
    getLabelKey(labels[0]) !== 'name' &&
    labels.slice(1).every((label) => [undefined, 'notes'].includes(findRole(label)))
  );
}

/** Reads `Saved/<list name>.csv`, whose rows have a link and no coordinates. */
export function parseTakeoutList(labels, records, context) {
  const hasTagsColumn = Boolean(labels[MAX_COLUMN_COUNT - 1]);
  return context.scheduler.forEach(records, ({ cells, itemName }) => {
    const [title, note, url = '', ...otherCells] = cells.map(readText);
    // Lists also hold saved web pages and images.
    if (url !== '' && !hasMapLink(url) && !/[?&]ludocid=/.test(url)) {
      context.skipItem('import/web-page', title || url);
      return;
    }

    const candidate = createCandidate();
    const tags = hasTagsColumn ? otherCells.shift() : '';
    candidate.name = title;
    candidate.notes = [note, ...otherCells].filter(Boolean).join('\n\n');
    if (tags) candidate.noteValues.push({ label: 'Tags', value: tags });
    applyTakeoutLink(candidate, url);
    context.addCandidate(candidate, itemName);
  });
}
