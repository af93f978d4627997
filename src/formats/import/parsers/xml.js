import { DOMParser } from '@xmldom/xmldom';

import { AppError } from '../../../domain/AppError';
import { parseGpx } from './gpx';
import { parseKml } from './kml';

const PARSERS = { kml: parseKml, Document: parseKml, gpx: parseGpx };
const ROOT_NAME = /<([A-Za-z][\w:]*)/;
const COMMENT = /<!--[^]*?-->/g;
const PROLOG_LENGTH = 8192;

// Prefixes that exporters use without declaring them.
const DEFAULT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

function parseDocument(text) {
  const parser = new DOMParser({
    locator: false,
    xmlns: DEFAULT_NAMESPACES,
    // Line ends are normalized already, and the default would also rewrite U+2028 in notes.
    normalizeLineEndings: (source) => source,
    // Faults that leave the text readable, such as a bare "&", pass. Fatal ones still throw.
    onError: () => {},
  });
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (cause) {
    throw new AppError('import/damaged', `Invalid XML: ${cause.message}`, { cause });
  }
}

/** Reads KML or GPX, whichever the root element names. */
export async function parseXml(text, context) {
  const rootName = ROOT_NAME.exec(text.slice(0, PROLOG_LENGTH).replace(COMMENT, ''))?.[1];
  if (!Object.hasOwn(PARSERS, rootName)) {
    throw new AppError('import/unknown-format', `Unsupported root element ${rootName}`);
  }
  const document = parseDocument(text);
  await context.scheduler.yieldIfDue();
  return PARSERS[rootName](document, context);
}
