import { escape as escapeHtml } from 'html-escaper';

import { formatPlainValue } from '../../domain/fieldValues';
import { EXPORT_LABELS } from './exportLabels';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// XML 1.0 cannot hold these, not even as character references.
const FORBIDDEN_CHARACTERS = /[\0-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g;

function escapeXml(text) {
  return escapeHtml(text.replace(FORBIDDEN_CHARACTERS, ''));
}

/** Returns '' for blank `text`. */
export function serializeElement(tagName, text) {
  return text ? `<${tagName}>${escapeXml(text)}</${tagName}>` : '';
}

/** GPX and KML do not allow the exponent that JavaScript prints below 1e-6. */
export function formatDegrees(degrees) {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : String(degrees);
}

/** Lists, as escaped text, what GPX and KML have no element for. */
export function listExtraValues(place) {
  return [
    { label: EXPORT_LABELS.rating, value: place.rating || '' },
    { label: EXPORT_LABELS.exportedId, value: place.id },
    ...place.values,
  ].map(({ label, value }) => ({
    label: escapeXml(label),
    value: escapeXml(formatPlainValue(value)),
  }));
}
