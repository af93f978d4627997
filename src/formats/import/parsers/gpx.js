import { gpxGen } from '@tmcw/togeojson';

import { EXPORT_LABELS } from '../../export/exportLabels';
import { createCandidate, readText } from '../candidate';
import { WEB_LINK } from '../descriptions';
import { createKeyedTable } from '../table/createKeyedTable';
import { applyAngleCells } from '../table/positionCells';
import { applySavedAt, readTable } from '../table/readTable';
import { findChild, getChildText, listChildren } from './xmlElements';

/** OsmAnd lists its groups, with colours as #RRGGBB or #AARRGGBB, after the waypoints. */
function readGroupColors(root) {
  const groups = listChildren(findChild(findChild(root, 'extensions'), 'points_groups'));
  return new Map(
    groups.map((group) => [
      group.getAttribute('name'),
      `#${group.getAttribute('color')?.slice(-6)}`,
    ]),
  );
}

function readNotes({ name, desc = '', cmt = '' }) {
  const comment = cmt.trim();
  const isRepetition = comment === readText(name) || desc.includes(comment);
  return [desc, isRepetition ? '' : comment].filter(Boolean).join('\n\n');
}

function readAddress(extensions, properties) {
  const garminParts = ['StreetAddress', 'PostalCode', 'City', 'State', 'Country']
    .map((part) => properties[`gpxx_${part}`])
    .filter(Boolean);
  return getChildText(extensions, 'address').trim() || garminParts.join(', ');
}

function listEntries(waypoint, properties) {
  const extensions = findChild(waypoint, 'extensions');
  // GPX 1.0 has `url` where 1.1 has `link`.
  const urls = [
    ...(properties.links ?? []).map(({ href }) => href),
    getChildText(waypoint, 'url').trim(),
  ];
  const ownValues = listChildren(extensions)
    .filter(({ tagName }) => tagName === 'pinfolio:value')
    .map((element) => [element.getAttribute('label') ?? 'Value', element.textContent]);
  const elevation = Number(getChildText(waypoint, 'ele'));
  return [
    [EXPORT_LABELS.name, properties.name],
    [EXPORT_LABELS.notes, readNotes(properties)],
    [EXPORT_LABELS.address, readAddress(extensions, properties)],
    ...ownValues,
    ...urls.filter((url) => WEB_LINK.test(url)).map((url) => ['Link', url]),
    ['Phone', properties.gpxx_PhoneNumber],
    ['Elevation (m)', elevation || null],
  ];
}

/** Reads the waypoints of a GPX file. Tracks and routes are counted as skipped. */
export async function parseGpx(document, context) {
  const root = document.documentElement;
  const title = getChildText(findChild(root, 'metadata') ?? root, 'name').trim();
  const colorByGroupName = readGroupColors(root);

  // togeojson drops a waypoint with unreadable coordinates and reads "48,85" as 48, so they are
  // read here and replaced. It then yields one point for each waypoint, in document order.
  const waypoints = [];
  await context.scheduler.forEach(Array.from(root.getElementsByTagName('wpt')), (element) => {
    const candidate = createCandidate();
    applyAngleCells(candidate, element.getAttribute('lat'), element.getAttribute('lon'));
    element.setAttribute('lat', '0');
    element.setAttribute('lon', '0');
    waypoints.push({ element, candidate });
  });

  const table = createKeyedTable();
  await context.scheduler.forEach(gpxGen(document), ({ geometry, properties }) => {
    if (geometry.type !== 'Point') {
      context.skipItem('import/shape', readText(properties.name) || 'Track');
      return;
    }
    const { element, candidate } = waypoints[table.rows.length];
    candidate.listName = readText(properties.type);
    candidate.listColor = colorByGroupName.get(candidate.listName) ?? null;
    candidate.fallbackListName = title;
    applySavedAt(candidate, readText(properties.time));
    table.addRow(candidate, listEntries(element, properties), `Waypoint ${table.rows.length + 1}`);
  });
  return readTable(table, context);
}
