import { parseCoordinatePair } from '../../../domain/coordinateText';
import { parseLocationText } from '../../../domain/locationText';
import { moveToNotes, readText, setPosition } from '../candidate';
import { WEB_LINK } from '../descriptions';
import { readAngle } from '../geometry';

const WKT_POINT = /^POINT\s*Z?\s*\(\s*(\S+)\s+([^\s)]+)[^)]*\)$/i;
const WKT_SHAPE = /^(?:(?:MULTI)?(?:LINESTRING|POLYGON)|MULTIPOINT|GEOMETRYCOLLECTION)\b/i;
const LONGITUDE_FIRST_LABEL = /(?:lon|lng).*lat/i;
const PLACEHOLDER = /^(?:[-–—?]*|#?n\/?a|null|nan|none|unknown)$/i;

export function isShapeText(text) {
  return WKT_SHAPE.test(text);
}

export function applyAngleCells(candidate, latitudeCell, longitudeCell) {
  const latitude = readText(latitudeCell);
  const longitude = readText(longitudeCell);
  if (PLACEHOLDER.test(latitude) && PLACEHOLDER.test(longitude)) return;

  // A hemisphere of the other axis shows that the columns are mixed up.
  const isMislabelled = /^[EW]|[EW]$/i.test(latitude) || /^[NS]|[NS]$/i.test(longitude);
  const degrees = isMislabelled ? NaN : readAngle(latitude);
  setPosition(candidate, degrees, readAngle(longitude), `${latitude}, ${longitude}`);
}

/** Reads a cell that holds both coordinates: a pair, a map link or a WKT point. */
export function applyPairCell(candidate, label, text) {
  if (PLACEHOLDER.test(text)) return;
  const [, wktLongitude, wktLatitude] = WKT_POINT.exec(text) ?? [];
  if (wktLatitude) {
    applyAngleCells(candidate, wktLatitude, wktLongitude);
    return;
  }

  const isReversed = LONGITUDE_FIRST_LABEL.test(label) && !/[a-z]/i.test(text);
  const angles = text.match(/-?\d+(?:\.\d+)?/g) ?? [];
  const position = parseLocationText(isReversed ? angles.reverse().join(', ') : text);
  if (position) setPosition(candidate, position.latitude, position.longitude);
  else moveToNotes(candidate, label, text, 'import/invalid-position');
}

/** Looks for a position in the address, in a map link and in a "Location" or "Position" column. */
export function inferPosition(candidate) {
  const addressPosition = parseLocationText(candidate.address);
  if (addressPosition) {
    setPosition(candidate, addressPosition.latitude, addressPosition.longitude);
    if (parseCoordinatePair(candidate.address)) candidate.address = '';
    return;
  }

  for (const { label, value } of candidate.attributes) {
    const isEligible = WEB_LINK.test(value) || /location|position/i.test(label);
    const position = isEligible && parseLocationText(String(value));
    if (position) {
      setPosition(candidate, position.latitude, position.longitude);
      return;
    }
  }
}
