import { FIELD_TYPES } from '../../src/domain/fieldValues';
import { LIMITS } from '../../src/domain/limits';

function fillText(phrase, length) {
  return `${phrase} `.repeat(length).slice(0, length).trim();
}

const LONG_THEME_NAME = fillText(
  'Places to show visiting relatives on a rainy Sunday',
  LIMITS.themeNameLength,
);

const VALUE_BY_TYPE = {
  toggle: false,
  text: fillText('Ring twice and ask for the room above the courtyard.', 240),
  number: -1234567890.125,
  link: `https://example.com/${'a-long-path-without-spaces/'.repeat(6)}?lang=en`,
  date: '1999-12-31',
};

const MANY_FIELDS = Array.from({ length: LIMITS.fieldsPerTheme }, (_, index) => ({
  label: fillText(`${index + 1}. Step-free entrance from the side street`, LIMITS.fieldLabelLength),
  type: FIELD_TYPES[index % FIELD_TYPES.length],
}));

const LONG_NOTES = [
  '# A heading that is long enough to need a second line',
  fillText('A paragraph with **bold**, *italic* and `code` in it.', 600),
  '- One\n  - Two\n    - Three',
  `> ${fillText('A quotation.', 120)}`,
  `\`\`\`\n${'unbroken'.repeat(20)}\n\`\`\``,
  '| Day | Opens | Closes | Remarks |\n|---|---|---|---|\n| Monday | 09:00 | 18:00 | Closed on public holidays |',
  '<b>Raw HTML stays text</b>',
  VALUE_BY_TYPE.link,
].join('\n\n');

/** Content at the limits, for checking layouts: long text, 50 fields, other scripts, no photos. */
export const HARD_COLLECTION = {
  themes: [
    { name: LONG_THEME_NAME, icon: 'heart', color: '#C9A24B', fields: MANY_FIELDS },
    {
      name: 'مقاهي القاهرة',
      icon: 'cafe',
      color: '#101820',
      fields: [{ label: 'المشروب المفضل', type: 'text' }],
    },
    {
      name: '京都の寺と庭',
      icon: 'leaf',
      color: '#FFFFFF',
      fields: [{ label: '拝観料（円）', type: 'number' }],
    },
    { name: 'Empty', icon: 'star', color: '#A9A49B', fields: [] },
  ],
  places: [
    {
      theme: LONG_THEME_NAME,
      name: fillText(
        'The Old Harbour Master’s House and Museum of Maritime Instruments',
        LIMITS.placeNameLength,
      ),
      address: fillText(
        'Second courtyard behind the former customs warehouse, Upper Quay,',
        LIMITS.addressLength,
      ),
      latitude: 53.5436,
      longitude: 9.9885,
      rating: 5,
      notesMarkdown: LONG_NOTES,
      values: Object.fromEntries(
        MANY_FIELDS.map(({ label, type }) => [label, VALUE_BY_TYPE[type]]),
      ),
    },
    {
      theme: LONG_THEME_NAME,
      name: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
      latitude: 53.2209,
      longitude: -4.2092,
      rating: 1,
    },
    { theme: LONG_THEME_NAME, name: 'X' },
    { theme: LONG_THEME_NAME, name: 'Null Island 🏝️', latitude: 0, longitude: 0, rating: 2 },
    {
      theme: 'مقاهي القاهرة',
      name: 'مقهى الفيشاوي في خان الخليلي',
      address: 'خان الخليلي، الجمالية، القاهرة، مصر',
      latitude: 30.0475,
      longitude: 31.2623,
      rating: 4,
      notesMarkdown: 'مقهى **قديم** في قلب السوق.\n\n- شاي بالنعناع\n- مفتوح طوال الليل',
      values: { 'المشروب المفضل': 'شاي بالنعناع' },
    },
    {
      theme: '京都の寺と庭',
      name: '東山慈照寺（銀閣寺）の庭園と哲学の道を歩く秋の散歩コース',
      address: '京都府京都市左京区銀閣寺町2',
      latitude: 35.027,
      longitude: 135.7982,
      rating: 5,
      notesMarkdown: '朝は **とても静か** です。苔の庭を見てから、哲学の道を南へ歩きます。',
      values: { '拝観料（円）': 500 },
    },
  ],
};
