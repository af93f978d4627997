import { computeDistanceKm, hasLocation } from './geo';

// Greater than any timestamp in milliseconds, and than any distance in kilometres.
const KEY_CEILING = 1e14;

// The lowest key comes first.
const KEY_FUNCTIONS = {
  name: () => 0,
  rating: (place) => -(place.rating * KEY_CEILING + Date.parse(place.createdAt)),
  newest: (place) => -Date.parse(place.createdAt),
  distance: (place, position) =>
    position && hasLocation(place) ? computeDistanceKm(position, place) : KEY_CEILING,
};

function createComparator(order, languageTag) {
  if (order === 'name') {
    const { compare } = new Intl.Collator(languageTag, { numeric: true });
    return (first, second) => compare(first.name, second.name);
  }
  // An import gives thousands of places one timestamp, so ties avoid the much slower collator.
  return (first, second) => first.key - second.key || (first.name < second.name ? -1 : 1);
}

function insertSorted(items, item, compareItems) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(items[middle], item) <= 0) low = middle + 1;
    else high = middle;
  }
  items.splice(low, 0, item);
}

/**
 * Returns a function that sorts places by 'name', 'rating', 'newest' or 'distance' from
 * `position`. It keeps its last result, so after an edit it only positions the changed places.
 */
export function createPlaceSorter(order, { languageTag, position }) {
  const getKey = KEY_FUNCTIONS[order];
  const compareItems = createComparator(order, languageTag);
  const createItem = (place) => ({ place, name: place.name, key: getKey(place, position) });
  let items = [];

  return function sortPlaces(places) {
    if (items.length === 0) {
      items = places.map(createItem).sort(compareItems);
    } else {
      const changedPlaces = new Set(places);
      // `delete` is true for an unchanged place, so only new and edited ones stay in the set.
      items = items.filter(({ place }) => changedPlaces.delete(place));
      changedPlaces.forEach((place) => insertSorted(items, createItem(place), compareItems));
    }
    return items.map(({ place }) => place);
  };
}

/** Returns the photos of `places`, newest place first. */
export function listNewestPhotos(places) {
  return places
    .filter(({ photo }) => photo)
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1))
    .map(({ photo }) => photo);
}
