import { createPosition, findCoordinatePair, parseCoordinatePair } from './coordinateText';

const DECIMAL = String.raw`[+-]?\d+(?:\.\d+)?`;
const LINK_PAIR = new RegExp(
  String.raw`^(?:loc:)?\s*(${DECIMAL})\s*,\s*(${DECIMAL})\s*(?:$|[,;(])`,
);
const GOOGLE_PIN = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`, 'g');
const GOOGLE_DOMAIN = String.raw`google\.(?:com?\.)?[a-z]{2,3}`;

const LINK = /\b(?:https?:\/\/|geo:|[a-z][a-z.]{0,30}\.[a-z]{2,6}(?=\/))[^\s<>]*/gi;
const SHORT_LINK =
  /^(?:maps\.app\.goo\.gl|goo\.gl\/maps|share\.google|maps\.apple\/p|osm\.org\/go)\//i;
const FRAGMENT_VIEWPORT = new RegExp(String.raw`^(?:map=)?[\d.]+/(${DECIMAL})/(${DECIMAL})`);

/**
 * Each provider reads a link `{path, fragment, getParameter}`:
 * - `getPins` lists the texts that can hold the pin, in priority order.
 * - `getNames` lists the texts that can name the place.
 * - `getViewport` gives the centre of the map view, and only for a link that refers to no place:
 *   a view is often kilometres away from the place that it shows.
 */
const PROVIDERS = [
  {
    pattern: /^geo:/i,
    getPins: ({ path, getParameter }) => [getParameter('q'), path.slice('geo:'.length)],
    getNames: ({ getParameter }) => [getParameter('q')],
    getViewport: () => null,
  },
  {
    pattern: new RegExp(
      String.raw`^(?:maps\.${GOOGLE_DOMAIN}(?:/|$)|(?:www\.)?${GOOGLE_DOMAIN}/maps\b)`,
      'i',
    ),
    getPins: listGoogleQueries,
    getNames: listGoogleQueries,
    getViewport: ({ path, getParameter }) =>
      path.includes('!1s') || getParameter('cid') || getParameter('ftid')
        ? null
        : (/\/maps\/@([^/]+)/.exec(path)?.[1] ?? getParameter('ll')),
  },
  {
    pattern: /^maps\.apple\.com(?:\/|$)/i,
    getPins: ({ getParameter }) =>
      ['ll', 'coordinate', 'q', 'daddr', 'destination'].map(getParameter),
    getNames: ({ getParameter }) =>
      ['name', 'q', 'query', 'address', 'daddr', 'destination'].map(getParameter),
    getViewport: ({ getParameter }) =>
      getParameter('place-id') || getParameter('auid')
        ? null
        : (getParameter('center') ?? getParameter('sll') ?? getParameter('near')),
  },
  {
    pattern: /^(?:www\.)?(?:openstreetmap|osm)\.org(?:\/|$)/i,
    getPins: ({ getParameter }) => [
      `${getParameter('mlat')},${getParameter('mlon')}`,
      `${getParameter('lat')},${getParameter('lon')}`,
      getParameter('to'),
      getParameter('query'),
    ],
    getNames: ({ getParameter }) => [getParameter('query')],
    getViewport: (link) =>
      /\/(?:node|way|relation)\//.test(link.path) ? null : getFragmentViewport(link),
  },
  {
    pattern: /^(?:www\.|ul\.)?waze\.com\//i,
    getPins: ({ getParameter }) => [getParameter('ll'), getParameter('to')?.replace(/^ll\./, '')],
    getNames: ({ getParameter }) => [getParameter('q')],
    getViewport: () => null,
  },
  {
    pattern: /^(?:www\.)?osmand\.net\/(?:map|go)\b/i,
    getPins: ({ getParameter }) => [
      getParameter('pin'),
      `${getParameter('lat')},${getParameter('lon')}`,
    ],
    getNames: ({ getParameter }) => [getParameter('name')],
    getViewport: getFragmentViewport,
  },
];

function listGoogleQueries({ path, getParameter }) {
  const segment = /\/maps\/(?:place|search)\/(?!@|data=)([^/]+)/.exec(path)?.[1];
  return [
    segment && decodePathSegment(segment),
    ...['q', 'query', 'destination', 'daddr'].map(getParameter),
  ];
}

function getFragmentViewport({ fragment }) {
  return FRAGMENT_VIEWPORT.exec(fragment)?.slice(1).join(',');
}

// Unlike decodeURIComponent, this reads "+" as a space and accepts a stray "%".
function decodePathSegment(segment) {
  return new URLSearchParams(`segment=${segment.replaceAll('&', '%26')}`).get('segment');
}

/** Lists the links in `text`, without their http(s) scheme and the sentence's punctuation. */
function findLinks(text) {
  const links = text.replace(/(\d,) (?=-?\d+\.\d)/g, '$1').match(LINK) ?? [];
  return links.map((link) => link.replace(/^https?:\/\/|[.,;!?)\]”"]{1,3}$/gi, ''));
}

function findMapLink(text) {
  for (const url of findLinks(text)) {
    const [, path, query, fragment] = /^([^?#]*)\??([^#]*)#?(.*)$/.exec(url);
    const provider = PROVIDERS.find(({ pattern }) => pattern.test(path));
    if (provider) {
      const parameters = new URLSearchParams(query);
      return { provider, path, fragment, getParameter: (name) => parameters.get(name) };
    }
  }
  return null;
}

function parseLinkPair(text) {
  if (!text) return null;
  const match = LINK_PAIR.exec(text.replace(/%2C/gi, ','));
  return match ? createPosition(Number(match[1]), Number(match[2])) : parseCoordinatePair(text);
}

// Links use 0,0 for "no position".
function findFirstPosition(texts) {
  const positions = texts.map(parseLinkPair);
  return positions.find((position) => position?.latitude || position?.longitude) ?? null;
}

function getLinkName(link) {
  const names = link.provider.getNames(link);
  return names
    .find((name) => name?.trim() && !LINK_PAIR.test(name) && !parseLinkPair(name))
    ?.trim();
}

/**
 * Reads pasted coordinates, or a map link anywhere in `text`, without a network request.
 * Returns `{latitude, longitude}` or null.
 */
export function parseLocationText(text) {
  // A link lists the previously viewed place before the selected one.
  const googlePin = [...text.matchAll(GOOGLE_PIN)].pop();
  if (googlePin) return findFirstPosition([`${googlePin[1]},${googlePin[2]}`]);

  const link = findMapLink(text);
  if (!link) return parseCoordinatePair(text.trim()) ?? findCoordinatePair(text);
  const pin = findFirstPosition(link.provider.getPins(link));
  if (pin || getLinkName(link)) return pin;
  return findFirstPosition([link.provider.getViewport(link)]);
}

/** Whether `text` holds a shortened map link, which only a network request could resolve. */
export function hasShortMapLink(text) {
  return findLinks(text).some((link) => SHORT_LINK.test(link));
}

/** Whether `text` holds a map link, short or full, with or without coordinates. */
export function hasMapLink(text) {
  return findMapLink(text) !== null || hasShortMapLink(text);
}

/**
 * Returns a name to search for when `text` holds a map link: the name or address in the link,
 * otherwise the text that was shared with it. Returns null when there is neither, or no link.
 */
export function getMapLinkName(text) {
  const link = findMapLink(text);
  if (!link && !hasShortMapLink(text)) return null;
  const surroundingText = text.replace(LINK, ' ').replace(/\s+/g, ' ').trim();
  return (link && getLinkName(link)) || surroundingText || null;
}
