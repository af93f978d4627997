// ISO 3166-1 codes of the countries that depart from "Street 12, 1234 City".
const HOUSE_NUMBER_FIRST = new Set(
  'AU CA DZ FR GB HK IE IN KE LK LU MA MC MY NG NZ PH PK SG TH TN US VN ZA'.split(' '),
);
const POSTCODE_AFTER_CITY = new Set('GB IE IN JP KR NZ SG TH ZA'.split(' '));
const POSTCODE_AFTER_STATE = new Set(['AU', 'CA', 'US']);

function joinWords(...words) {
  return words.filter(Boolean).join(' ');
}

function formatFirstLine({ name, housenumber, street, locality, countrycode }) {
  // Villages and Japanese blocks number their houses without a street.
  const streetName = street || (housenumber && locality);
  if (!streetName) return name;
  return HOUSE_NUMBER_FIRST.has(countrycode)
    ? joinWords(housenumber, streetName)
    : joinWords(streetName, housenumber);
}

function formatCityLines({ locality, district, city, county, state, postcode, countrycode }) {
  const settlement = city || district || locality;
  if (!settlement) return [state || county];
  if (POSTCODE_AFTER_STATE.has(countrycode)) return [settlement, joinWords(state, postcode)];
  if (POSTCODE_AFTER_CITY.has(countrycode)) return [joinWords(settlement, postcode)];
  return [joinWords(postcode, settlement)];
}

/** Composes an address from a Photon feature's properties, the most specific line first. */
export function formatAddressLines(properties) {
  const lines = [formatFirstLine(properties), ...formatCityLines(properties), properties.country];
  return [...new Set(lines.filter(Boolean))];
}
