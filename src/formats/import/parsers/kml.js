import { kmlGen } from '@tmcw/togeojson';
import { unescape as unescapeHtml } from 'html-escaper';

import { AppError } from '../../../domain/AppError';
import { EXPORT_LABELS } from '../../export/exportLabels';
import { createCandidate, moveToNotes, readText } from '../candidate';
import { WEB_LINK, addPhotoLinks } from '../descriptions';
import { applyGeometry } from '../geometry';
import { createKeyedTable } from '../table/createKeyedTable';
import { applySavedAt, readTable } from '../table/readTable';
import { findChild, getChildText, listChildren } from './xmlElements';

const PHOTO_LINKS_LABEL = 'gx_media_links';
// The names that Google My Maps and Google Earth give to what the user has not named.
const DEFAULT_NAME =
  /^(?:untitled (?:layer|map|folder)|unbenannte (?:ebene|karte)|calque sans titre|capa sin (?:nombre|título)|waypoints|temporary places)$/i;
const MAX_NUMBERS_IN_POINT = 3;

/** Returns a function that names the innermost named folder or document around an element. */
function createListNameLookup() {
  const nameByElement = new Map();
  return function getListName(element) {
    if (!element) return '';
    if (!nameByElement.has(element)) {
      const name = getChildText(element, 'name')
        .trim()
        .replace(/\.(?:km[lz]|csv|xlsx?|gpx)$/i, '');
      const isNamed = name !== '' && !DEFAULT_NAME.test(name);
      nameByElement.set(element, isNamed ? name : getListName(element.parentNode));
    }
    return nameByElement.get(element);
  };
}

// togeojson mixes these with the style properties, and lets them overwrite the name.
function listDataEntries(container) {
  return listChildren(container).flatMap((element) => {
    const { localName } = element;
    if (localName === 'SchemaData') return listDataEntries(element);
    if (localName !== 'Data' && localName !== 'SimpleData') return [];
    const label = getChildText(element, 'displayName') || element.getAttribute('name') || 'Data';
    return [[label.trim(), (findChild(element, 'value') ?? element).textContent]];
  });
}

function listEntries(placemark, candidate) {
  const dataEntries = listDataEntries(findChild(placemark, 'ExtendedData'));
  const description = getChildText(placemark, 'description');
  const isOwnExport = dataEntries.some(([label]) => label === EXPORT_LABELS.exportedId);

  const photoLinks = dataEntries.find(([label]) => label === PHOTO_LINKS_LABEL)?.[1] ?? '';
  const photoUrls = photoLinks.split(/\s+/).filter((url) => !description.includes(url));
  addPhotoLinks(candidate, photoUrls);

  return [
    ['Name', getChildText(placemark, 'name')],
    ['Address', getChildText(placemark, 'address')],
    ['Notes', isOwnExport ? unescapeHtml(description.replaceAll('<br>', '\n')) : description],
    ['Phone', getChildText(placemark, 'phoneNumber')],
    ...dataEntries.filter(([label]) => label !== PHOTO_LINKS_LABEL),
  ];
}

/** Returns false for a line or an area. */
function applyPlacemarkGeometry(candidate, placemark, geometry) {
  // togeojson drops a point that it cannot read, and takes "2,35,48,85" for longitude 2, latitude 35.
  const text = getChildText(findChild(placemark, 'Point'), 'coordinates').trim();
  if (text !== '' && (!geometry || text.split(',').length > MAX_NUMBERS_IN_POINT)) {
    moveToNotes(candidate, 'Coordinates', text, 'import/invalid-position');
    return true;
  }
  return applyGeometry(candidate, geometry);
}

/** Reads KML from Google My Maps, Google Earth, Organic Maps and Pinfolio. */
export async function parseKml(document, context) {
  const placemarks = Array.from(document.getElementsByTagName('Placemark'));
  await context.scheduler.yieldIfDue();
  const getListName = createListNameLookup();
  const table = createKeyedTable();
  let hasNetworkLink = false;

  // The generator yields one feature for each placemark, in document order, and then the rest.
  await context.scheduler.forEach(kmlGen(document), ({ geometry, properties }, index) => {
    const placemark = placemarks[index];
    const itemName = readText(properties.name) || `Placemark ${index + 1}`;
    const candidate = createCandidate();
    if (properties['@geometry-type'] === 'networklink') {
      // A relative link in an archive points at an entry that is read anyway.
      if (context.isArchiveEntry && !WEB_LINK.test(readText(properties.href))) return;
      hasNetworkLink = true;
      context.skipItem('import/network-link', itemName);
    } else if (!placemark || !applyPlacemarkGeometry(candidate, placemark, geometry)) {
      context.skipItem('import/shape', itemName);
    } else {
      candidate.listName = getListName(placemark.parentNode);
      applySavedAt(candidate, readText(properties.timestamp));
      table.addRow(candidate, listEntries(placemark, candidate), itemName);
    }
  });

  if (hasNetworkLink && placemarks.length === 0) {
    throw new AppError('import/only-network-links', 'The KML has NetworkLinks and no Placemark');
  }
  const hasFolders = table.rows.some(({ candidate }) => candidate.listName);
  return readTable(table, context, { ignoredRoles: hasFolders ? ['list'] : [] });
}
