import { getLocales } from 'expo-localization';

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const MILE_MEASUREMENT_SYSTEMS = ['us', 'uk'];

export function getLocale() {
  const [{ languageTag, measurementSystem, decimalSeparator, regionCode }] = getLocales();
  return {
    languageTag,
    usesMiles: MILE_MEASUREMENT_SYSTEMS.includes(measurementSystem),
    decimalSeparator: decimalSeparator ?? '.',
    paperSize: LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4',
  };
}
