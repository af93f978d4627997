// Renders the sample collection's pictures into dev/samples/photos/.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { SCENES } from './scenes.mjs';
import { HEIGHT, WIDTH, createRandom } from './shapes.mjs';

const THUMBNAIL_WIDTH = 300;

function getPhotoPath(fileName) {
  return fileURLToPath(new URL(`../photos/${fileName}`, import.meta.url));
}

for (const [index, [name, [drawScene, parameters]]] of Object.entries(SCENES).entries()) {
  const content = drawScene(createRandom(index), parameters);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  const image = sharp(Buffer.from(svg)).jpeg({ quality: 78, mozjpeg: true });
  await image.toFile(getPhotoPath(`${name}.jpg`));
  await image.resize(THUMBNAIL_WIDTH).toFile(getPhotoPath(`${name}.thumbnail.jpg`));
}
