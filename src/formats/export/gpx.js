import { XML_DECLARATION, formatDegrees, listExtraValues, serializeElement } from './xmlText';

const ROOT_ATTRIBUTES = [
  'version="1.1"',
  'creator="Pinfolio"',
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:osmand="https://osmand.net"',
  'xmlns:pinfolio="urn:pinfolio:gpx:1"',
].join(' ');

function serializeWaypoint(place, themeName) {
  const values = listExtraValues(place).map(
    ({ label, value }) => `<pinfolio:value label="${label}">${value}</pinfolio:value>`,
  );
  // The schema fixes the order of these elements.
  return [
    `<wpt lat="${formatDegrees(place.latitude)}" lon="${formatDegrees(place.longitude)}">`,
    serializeElement('time', place.createdAt),
    serializeElement('name', place.name),
    serializeElement('desc', place.notesMarkdown),
    serializeElement('type', themeName),
    `<extensions>${serializeElement('osmand:address', place.address)}${values.join('')}</extensions>`,
    '</wpt>\n',
  ].join('');
}

/** Every place must have a location, since a waypoint cannot be written without one. */
export function* serializeGpx({ title, groups }) {
  yield `${XML_DECLARATION}<gpx ${ROOT_ATTRIBUTES}>\n`;
  yield `<metadata>${serializeElement('name', title)}</metadata>\n`;
  for (const { name, places } of groups) {
    for (const place of places) yield serializeWaypoint(place, name);
  }
  yield '</gpx>\n';
}
