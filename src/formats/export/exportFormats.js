/**
 * `loadSerializer` resolves with a generator function that takes `{title, groups}` and yields the
 * file's text in pieces. A group is `{name, places}`, and each place has its non-blank `values`.
 */
export const EXPORT_FORMATS = {
  csv: {
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    loadSerializer: async () => (await import('./csv')).serializeCsv,
  },
  kml: {
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    loadSerializer: async () => (await import('./kml')).serializeKml,
  },
  gpx: {
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    requiresLocation: true,
    loadSerializer: async () => (await import('./gpx')).serializeGpx,
  },
  geojson: {
    mimeType: 'application/geo+json',
    uti: 'public.geojson',
    loadSerializer: async () => (await import('./geoJson')).serializeGeoJson,
  },
};
