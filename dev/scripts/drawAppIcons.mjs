// Draws the images in assets/. Run with: node dev/scripts/drawAppIcons.mjs
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const IMAGE_SIZE = 1024;
const INK = '#14161D';
const PAPER = '#F4EFE6';

// The mark is a pin in the spine of an open guidebook. The pin's tip is at the origin.
const PIN_PATH =
  'M-17-12Q0 10 17-12C80-100 190-215 190-350A190 190 0 0 0-190-350C-190-215-80-100-17-12Z';
const PIN_HEAD_Y = -350;
const RIGHT_PAGE_PATH = 'M20 92C95 22 205 6 322 34L268-178C170-200 80-170 20-110Z';
const RIGHT_COVER_PATH = 'M0 160C90 74 210 62 340 94';
const GAP_WIDTH = 20;

const DARK_PALETTE = { page: PAPER, cover: '#6FB5A0', front: '#F08A50', fold: '#DC6428' };
const LIGHT_PALETTE = { ...DARK_PALETTE, page: INK };
const MONOCHROME_PALETTE = { page: '#FFF', cover: '#FFF', front: '#FFF', fold: '#FFF' };

function drawStar(radius) {
  const points = Array.from({ length: 10 }, (_, index) => {
    const angle = (index * Math.PI) / 5;
    const distance = index % 2 === 0 ? radius : radius * 0.46;
    return [distance * Math.sin(angle), PIN_HEAD_Y + 6 - distance * Math.cos(angle)];
  });
  return `<polygon points="${points.join(' ')}" stroke="#000" stroke-width="24" stroke-linejoin="round"/>`;
}

function drawCutoutMask(id, shape) {
  const bounds = 'x="-600" y="-600" width="1200" height="1200"';
  return `<mask id="${id}" maskUnits="userSpaceOnUse" ${bounds}><rect ${bounds} fill="#FFF"/>${shape}</mask>`;
}

function drawMark({ page, cover, front, fold }, scale) {
  const outline = `<path d="${PIN_PATH}" stroke="#000" stroke-width="${2 * GAP_WIDTH}"/>`;
  const bookHalf = `
    <g stroke-linejoin="round" stroke-linecap="round">
      <path d="${RIGHT_PAGE_PATH}" fill="${page}" stroke="${page}" stroke-width="20"/>
      <path d="${RIGHT_COVER_PATH}" fill="none" stroke="${cover}" stroke-width="32"/>
    </g>`;
  return `
    <linearGradient id="fold">
      <stop offset="0.5" stop-color="${front}"/><stop offset="0.5" stop-color="${fold}"/>
    </linearGradient>
    ${drawCutoutMask('gap', outline)}
    ${drawCutoutMask('star', drawStar(94))}
    <g transform="translate(${IMAGE_SIZE / 2} ${IMAGE_SIZE / 2}) scale(${scale}) translate(0 166)">
      <g mask="url(#gap)">
        ${bookHalf}<g transform="scale(-1 1)">${bookHalf}</g>
      </g>
      <path d="${PIN_PATH}" fill="url(#fold)" mask="url(#star)"/>
    </g>`;
}

const ICON_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#262A35"/><stop offset="1" stop-color="${INK}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

function renderSvg(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

// Android masks adaptive icons and splash images with a circle, which the mark has to fit.
const IMAGES = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderSvg(ICON_BACKGROUND + drawMark(DARK_PALETTE, 1.02)).removeAlpha(),
  'adaptive-icon.png': renderSvg(drawMark(DARK_PALETTE, 0.64)),
  'adaptive-icon-monochrome.png': renderSvg(drawMark(MONOCHROME_PALETTE, 0.64)),
  'splash-light.png': renderSvg(drawMark(LIGHT_PALETTE, 0.74)),
  'splash-dark.png': renderSvg(drawMark(DARK_PALETTE, 0.74)),
};

for (const [fileName, image] of Object.entries(IMAGES)) {
  const outputPath = fileURLToPath(new URL(`../../assets/${fileName}`, import.meta.url));
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
