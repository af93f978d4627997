import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const THEME_FIELDS = [
  { label: 'Visited', type: 'toggle' },
  { label: 'Price', type: 'number' },
  { label: 'Tip', type: 'text' },
];

const THEMES = [
  ['Coffee', 'cafe', '#E8743A'],
  ['Dinner', 'restaurant', '#D9788A'],
  ['Bars', 'wine', '#B48FD0'],
  ['Hotels', 'bed', '#8F9BE0'],
  ['Parks', 'leaf', '#8FB07A'],
  ['Galleries', 'color-palette', '#C9A24B'],
  ['Shops', 'bag-handle', '#D9A777'],
  ['Swimming', 'water', '#6FAFC9'],
].map(([name, icon, color]) => ({ name, icon, color, fields: THEME_FIELDS }));

const CITIES = [
  ['Lisboa', 38.72, -9.14, 'Rua Augusta', 'Tasca Miradouro São João Estrela Pátio Graça'],
  ['Paris', 48.86, 2.35, 'Rue de Rivoli', 'Café Éclair Marché Château Petit Jardin Étoile'],
  ['Berlin', 52.52, 13.4, 'Torstraße', 'Krähenfuß Bäckerei Grüner Hof Brücke Löwen Eck'],
  ['Łódź', 51.76, 19.46, 'Piotrkowska', 'Żuraw Księgarnia Złoty Młyn Gęś Ogród Łąka'],
  ['New York', 40.73, -73.99, 'Broadway', 'Corner Market Harbor Union Little Garden House'],
  ['São Paulo', -23.55, -46.63, 'Rua Augusta', 'Padaria Praça Coração Feira Vila Açaí Boteco'],
  ['Αθήνα', 37.98, 23.73, 'Ερμού', 'Ταβέρνα Κήπος Ήλιος Αγορά Θάλασσα Φούρνος Αυλή'],
  ['Київ', 50.45, 30.52, 'Хрещатик', 'Кав’ярня Садок Поділ Зоря Ринок Книгарня Дім'],
  ['القاهرة', 30.04, 31.24, 'شارع المعز', 'مقهى النيل سوق حديقة مكتبة القمر بيت'],
  ['東京', 35.68, 139.77, '中央通り', '喫茶 さくら 市場 富士 ラーメン 書店 公園'],
  ['서울', 37.57, 126.98, '종로', '카페 한강 시장 서점 정원 달빛 식당'],
  ['Taveuni', -16.8, 179.98, 'Coastal Road', 'Coral Lagoon Palm Reef Bay Sunrise Lodge'],
].map(([name, latitude, longitude, street, words]) => ({
  name,
  latitude,
  longitude,
  street,
  words: words.split(' '),
}));

const SENTENCES = [
  'Quiet before noon, and **very busy** at weekends.',
  'Ask for a table by the window.',
  'Closed on Mondays. Cash only.',
  'A ten-minute walk from the station, mostly uphill.',
  'The *courtyard* at the back is easy to miss.',
  'Book a week ahead in summer.',
  'Good with children, and dogs are welcome.',
  'See the [opening hours](https://example.com/hours) first.',
];

const CITY_RADIUS_MICRODEGREES = 120000;

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    hasChance: (percent) => getInteger(1, 100) <= percent,
  };
}

function generatePosition({ getInteger }, city) {
  // The sum of two uniform values peaks at the city's centre.
  const getOffset = () =>
    (getInteger(0, CITY_RADIUS_MICRODEGREES) - getInteger(0, CITY_RADIUS_MICRODEGREES)) / 1e6;
  const longitude = city.longitude + getOffset();
  return {
    latitude: city.latitude + getOffset(),
    longitude: longitude > 180 ? longitude - 360 : longitude,
  };
}

function generatePlace(random) {
  const { getInteger, pickItem, hasChance } = random;
  const city = pickItem(CITIES);
  const sentenceCount = hasChance(3) ? getInteger(40, 120) : getInteger(0, 3);
  return {
    theme: pickItem(THEMES).name,
    name: `${pickItem(city.words)} ${pickItem(city.words)} ${getInteger(1, 200)}`,
    address: `${city.street} ${getInteger(1, 300)}, ${city.name}`,
    ...(hasChance(97) ? generatePosition(random, city) : { latitude: null, longitude: null }),
    rating: getInteger(0, 5),
    notesMarkdown: Array.from({ length: sentenceCount }, () => pickItem(SENTENCES)).join(' '),
    values: {
      Visited: hasChance(50),
      Price: getInteger(0, 240) / 2,
      Tip: `Ask about ${pickItem(city.words)}`,
    },
  };
}

/** Returns a collection for `writeCollection`. The same arguments give the same collection. */
export function generateCollection(placeCount, seed = 1) {
  const random = createRandom(seed);
  return {
    themes: THEMES,
    places: Array.from({ length: placeCount }, () => generatePlace(random)),
  };
}
