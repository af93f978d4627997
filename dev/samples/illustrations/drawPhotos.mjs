// Renders the sample collection's pictures into dev/samples/photos/.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { SCENES } from './scenes.mjs';
import { HEIGHT, WIDTH, createRandom } from './shapes.mjs';

for (const [index, [name, [drawScene, parameters]]] of Object.entries(SCENES).entries()) {
  const content = drawScene(createRandom(index), parameters);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(fileURLToPath(new URL(`../photos/${name}.jpg`, import.meta.url)));
}
