import { drawBookshelves, drawShopfront, drawTabletop } from './interiors.mjs';
import { drawBeach, drawMountains } from './landscapes.mjs';
import { drawSkyline } from './skylines.mjs';

const NOON = { sky: ['#4E9BD1', '#9FD0E6', '#EAF3E8'], sun: { x: 930, y: 190 } };
const MORNING = { sky: ['#7FB2C9', '#DCE0CF', '#FBE0B5'], sun: { x: 270, y: 270 } };
const GOLDEN = { sky: ['#E9976B', '#F7C47F', '#FDEBB8'], sun: { x: 900, y: 340, radius: 80 } };
const SUNSET = { sky: ['#5A4E8C', '#DB7B86', '#FDC481'], sun: { x: 600, y: 370, radius: 74 } };
const DUSK = { sky: ['#33406F', '#8E6F9E', '#F0A98E'], sun: { x: 880, y: 210, radius: 40 } };
const NIGHT = { sky: ['#121A38', '#27386B', '#5B6BA0'], sun: { x: 880, y: 220, radius: 42 } };

const WARM_BOOKS = ['#C8553D', '#E9B44C', '#F2E3C6', '#3F6F6A', '#8C3B3B', '#D98E5F'];
const COOL_BOOKS = ['#3D6A8C', '#7FB2B0', '#F2E3C6', '#E4A853', '#30475E', '#C9706A'];
const BRIGHT_BOOKS = ['#E8743A', '#F4D35E', '#F2E3C6', '#6FB5A0', '#D9788A', '#6F8FD0'];

const ROOFTOPS = { wall: '#FBE8CF', roof: '#D5623B', shadow: '#43304F', foliage: '#3F5F4A' };

/** By photo name: the function that draws it, and that function's parameters. */
export const SCENES = {
  'a-brasileira': [drawShopfront, { wall: '#EBC98E', paint: '#24503F', awning: '#C8553D' }],
  'pasteis-de-belem': [
    drawTabletop,
    { table: '#EEF0EA', pattern: '#2F5FA8', china: '#2F5FA8', hasTarts: true },
  ],
  fabrica: [drawTabletop, { table: '#B9804F', china: '#3F8A84', hasMilk: true }],
  majestic: [drawShopfront, { wall: '#E8D9C5', paint: '#6B2F35', awning: '#C9A24B' }],
  'cafe-de-flore': [drawShopfront, { wall: '#E9B7A5', paint: '#2E3F5C', awning: '#3F8A6A' }],
  'cafe-sperl': [drawTabletop, { table: '#6B3F35', china: '#E9B44C', hasMilk: true }],
  'caffe-florian': [
    drawTabletop,
    { table: '#8C2F39', pattern: '#E9C67C', china: '#E8DCC8', hasMilk: true },
  ],
  'sant-eustachio': [drawTabletop, { table: '#2F5148', pattern: '#9CC2A8', china: '#F0C23E' }],

  'tre-cime': [
    drawMountains,
    {
      ...GOLDEN,
      rock: '#B9705F',
      ground: '#7C8A4A',
      slope: 0.42,
      peaks: [
        [410, 270],
        [790, 240],
        [600, 180],
      ],
    },
  ],
  oeschinensee: [
    drawMountains,
    {
      ...NOON,
      rock: '#6C809E',
      ground: '#4F8A5B',
      lake: '#1FA3AE',
      slope: 0.95,
      hasSnow: true,
      peaks: [
        [300, 280],
        [860, 300],
        [580, 190],
      ],
    },
  ],
  'lac-blanc': [
    drawMountains,
    {
      ...DUSK,
      rock: '#8478A8',
      ground: '#445A6B',
      lake: '#5A5F9A',
      slope: 0.8,
      hasSnow: true,
      peaks: [
        [820, 330],
        [250, 340],
        [520, 200],
      ],
    },
  ],
  'ruta-del-cares': [
    drawMountains,
    {
      ...MORNING,
      rock: '#8E9A98',
      ground: '#5F9455',
      slope: 0.7,
      peaks: [
        [620, 350],
        [960, 170],
        [330, 230],
      ],
    },
  ],
  'old-man-of-storr': [
    drawMountains,
    {
      ...SUNSET,
      rock: '#54486B',
      ground: '#5F7350',
      slope: 0.28,
      peaks: [
        [260, 330],
        [360, 260],
        [800, 400],
        [720, 230],
      ],
    },
  ],
  'morskie-oko': [
    drawMountains,
    {
      ...MORNING,
      rock: '#647489',
      ground: '#B9772F',
      lake: '#22706F',
      slope: 1.05,
      hasSnow: true,
      peaks: [
        [420, 270],
        [760, 220],
      ],
    },
  ],

  bertrand: [
    drawShopfront,
    { wall: '#9DBFDA', paint: '#27364F', awning: '#2F5FA8', books: WARM_BOOKS },
  ],
  'ler-devagar': [drawBookshelves, { wood: '#59606E', books: BRIGHT_BOOKS }],
  lello: [
    drawBookshelves,
    { wood: '#7A452B', books: WARM_BOOKS, view: '#F6CE87', chair: '#B5312F' },
  ],
  'shakespeare-and-company': [
    drawShopfront,
    { wall: '#E6DAC3', paint: '#2C6149', awning: '#E0A92E', books: COOL_BOOKS },
  ],
  'daunt-books': [
    drawBookshelves,
    { wood: '#9A6A3C', books: COOL_BOOKS, view: '#BFE0DC', chair: '#2F6B57' },
  ],
  'acqua-alta': [drawBookshelves, { wood: '#2F6B6B', books: WARM_BOOKS }],

  'praia-da-ursa': [
    drawBeach,
    {
      ...SUNSET,
      sea: ['#C9798A', '#4F6FA0', '#8FB5C2'],
      sand: '#E9BE94',
      rock: '#7A566B',
      boatX: 640,
      parasol: { x: 760, color: '#E8743A' },
      cliffs: [
        [860, 330, 150, 590],
        [230, 220, 230, 640],
        [-120, 300, 380, 700],
      ],
    },
  ],
  'praia-da-marinha': [
    drawBeach,
    {
      ...NOON,
      sea: ['#1F6FA8', '#22A9B5', '#A5E6D5'],
      sand: '#F5D9A0',
      rock: '#E3A457',
      boatX: 760,
      parasol: { x: 680, color: '#D9483B' },
      cliffs: [
        [430, 400, 130, 600],
        [-110, 230, 540, 690],
      ],
    },
  ],
  'cala-macarelleta': [
    drawBeach,
    {
      ...MORNING,
      sea: ['#2A8FB5', '#3FCFC9', '#CFF5E5'],
      sand: '#FAEBCB',
      rock: '#E3D3B8',
      boatX: 590,
      parasol: { x: 430, color: '#F0B429' },
      cliffs: [
        [-140, 390, 500, 650],
        [800, 360, 540, 670],
      ],
    },
  ],
  'en-vau': [
    drawBeach,
    {
      ...NOON,
      sun: { x: 620, y: 200 },
      sea: ['#17528F', '#1493A8', '#84DCCB'],
      sand: '#EDE3CF',
      rock: '#D9D5CC',
      boatX: 600,
      parasol: { x: 700, color: '#2F5FA8' },
      cliffs: [
        [-90, 130, 540, 700],
        [750, 170, 560, 690],
      ],
    },
  ],
  'zlatni-rat': [
    drawBeach,
    {
      ...GOLDEN,
      sea: ['#E9A877', '#3F9FAE', '#A9E0D0'],
      sand: '#F7DFB2',
      rock: '#B98A6A',
      boatX: 720,
      parasol: { x: 480, color: '#D9587A' },
      cliffs: [[-160, 370, 520, 530]],
    },
  ],

  'senhora-do-monte': [
    drawSkyline,
    { ...SUNSET, ...ROOFTOPS, landmark: 'bridge', landmarkColor: '#8C2F39' },
  ],
  'santa-luzia': [
    drawSkyline,
    {
      ...MORNING,
      ...ROOFTOPS,
      shadow: '#6B7FA0',
      foliage: '#D9488A',
      landmark: 'spires',
      landmarkColor: '#F5EBDA',
    },
  ],
  'piazzale-michelangelo': [
    drawSkyline,
    {
      ...GOLDEN,
      ...ROOFTOPS,
      shadow: '#6B3F3A',
      roof: '#BF5230',
      landmark: 'dome',
      landmarkColor: '#EBCFA8',
    },
  ],
  'san-nicolas': [
    drawSkyline,
    { ...DUSK, ...ROOFTOPS, landmark: 'fortress', landmarkColor: '#DB8F55' },
  ],
  'fishermans-bastion': [
    drawSkyline,
    {
      ...NIGHT,
      ...ROOFTOPS,
      wall: '#6F7BA8',
      roof: '#B9703F',
      shadow: '#151B38',
      landmark: 'spires',
      landmarkColor: '#F2BE66',
    },
  ],
};
