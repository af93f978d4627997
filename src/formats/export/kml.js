import { escape as escapeHtml } from 'html-escaper';

import { hasLocation } from '../../domain/geo';
import { XML_DECLARATION, formatDegrees, listExtraValues, serializeElement } from './xmlText';

/** Map apps show a description as HTML if it looks like it, so markup in the notes is escaped. */
function createDescription(notes) {
  return /[<&]/.test(notes) ? escapeHtml(notes).replaceAll('\n', '<br>') : notes;
}

function serializePoint({ latitude, longitude }) {
  const coordinates = `${formatDegrees(longitude)},${formatDegrees(latitude)}`;
  return `<Point><coordinates>${coordinates}</coordinates></Point>`;
}

function serializePlacemark(place) {
  const data = listExtraValues(place).map(
    ({ label, value }) => `<Data name="${label}"><value>${value}</value></Data>`,
  );
  return [
    '<Placemark>',
    serializeElement('name', place.name),
    serializeElement('address', place.address),
    serializeElement('description', createDescription(place.notesMarkdown)),
    `<TimeStamp><when>${place.createdAt}</when></TimeStamp>`,
    `<ExtendedData>${data.join('')}</ExtendedData>`,
    hasLocation(place) ? serializePoint(place) : '',
    '</Placemark>\n',
  ].join('');
}

export function* serializeKml({ title, groups }) {
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n`;
  yield `<Document>${serializeElement('name', title)}\n`;
  for (const { name, places } of groups) {
    yield `<Folder>${serializeElement('name', name)}\n`;
    for (const place of places) yield serializePlacemark(place);
    yield '</Folder>\n';
  }
  yield '</Document>\n</kml>\n';
}
