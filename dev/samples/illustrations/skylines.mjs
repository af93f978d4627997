import {
  darken,
  drawArch,
  drawBand,
  drawBirds,
  drawCircle,
  drawFoliage,
  drawLine,
  drawPath,
  drawRect,
  drawRipples,
  drawSky,
  lighten,
  mixColors,
  repeat,
} from './shapes.mjs';

const LAMP_COLOR = '#FFD98A';

function drawWindows(x, y, count, color) {
  return repeat(count, (index) => drawArch(x + index * 34, y, 14, 36, color));
}

function drawBridge(color) {
  const drawPylon = (x) =>
    drawRect(x - 9, 330, 18, 310, color) + drawRect(x - 16, 380, 32, 10, color);
  const drawHanger = (index) => {
    const ratio = (index + 1) / 14;
    return drawLine(`M${370 + ratio * 460} ${335 + 760 * ratio * (1 - ratio)}V560`, color, 2);
  };
  return [
    drawLine('M0 550Q230 520 370 335Q600 715 830 335Q970 520 1200 550', color, 5),
    repeat(13, drawHanger),
    drawPylon(370),
    drawPylon(830),
    drawRect(0, 556, 1200, 15, color),
  ].join('');
}

function drawDome(color, roof) {
  return [
    drawRect(300, 550, 560, 150, color),
    drawPath('M290 552l30 -40h260v40Z', roof),
    drawRect(580, 450, 220, 110, lighten(color, 0.15)),
    drawPath('M574 452Q580 300 690 262Q800 300 806 452Z', roof),
    drawLine('M690 262Q640 330 636 452M690 262Q740 330 744 452', color, 5),
    drawPath('M676 268v-40l14 -36l14 36v40Z', color),
    repeat(3, (index) => drawCircle(620 + index * 70, 496, 14, darken(color, 0.5))),
    drawRect(370, 320, 78, 380, lighten(color, 0.15)) + drawRect(362, 310, 94, 18, color),
    repeat(3, (index) => drawWindows(385, 350 + index * 66, 2, darken(color, 0.5))),
    drawWindows(480, 585, 11, darken(color, 0.5)),
  ].join('');
}

function drawFortress(color) {
  const drawTower = ([x, top, width]) =>
    drawRect(x, top, width, 700 - top, lighten(color, 0.1)) +
    drawRect(x + width * 0.74, top, width * 0.26, 700 - top, darken(color, 0.18)) +
    repeat(Math.round(width / 26), (index) =>
      drawRect(x + index * 26, top - 16, 16, 17, lighten(color, 0.1)),
    ) +
    drawWindows(x + 16, top + 44, Math.floor(width / 46), darken(color, 0.55));
  return [
    drawPath(
      'M0 520L160 400l130 60l190 -130l200 110l180 -120l200 110l140 -40V700H0Z',
      '#EBD9E6',
      0.55,
    ),
    drawRect(220, 520, 780, 180, color),
    ...[
      [210, 470, 92],
      [400, 380, 146],
      [660, 450, 92],
      [860, 420, 120],
    ].map(drawTower),
  ].join('');
}

function drawSpires(color, roof) {
  const drawSpire = ([x, top, width]) =>
    drawRect(
      x - width / 2,
      top + width * 1.5,
      width,
      700 - top - width * 1.5,
      lighten(color, 0.2),
    ) +
    drawPath(`M${x} ${top}l${width * 0.6} ${width * 1.5}h${-width * 1.2}Z`, roof) +
    drawWindows(x - 24, top + width * 1.5 + 26, 2, darken(color, 0.5));
  return [
    drawRect(220, 540, 760, 160, color),
    drawWindows(240, 570, 22, darken(color, 0.4)),
    ...[
      [270, 380, 74],
      [440, 310, 84],
      [600, 200, 124],
      [760, 310, 84],
      [930, 380, 74],
    ].map(drawSpire),
  ].join('');
}

const LANDMARKS = {
  bridge: drawBridge,
  dome: drawDome,
  fortress: drawFortress,
  spires: drawSpires,
};

function drawHouseRow(random, rowIndex, { wall, roof, shadow }) {
  const width = 70 + rowIndex * 26;
  return repeat(Math.ceil(1300 / width), (index) => {
    const [x, y] = [index * width - 60 + random(-10, 10), 680 + rowIndex * 78 + random(-26, 26)];
    const depth = 0.1 + rowIndex * 0.1 + random(0, 14) / 100;
    const drawWindow = (column) =>
      drawRect(
        x + width * (0.14 + column * 0.28),
        y + width * 0.14,
        width * 0.13,
        width * 0.21,
        random(0, 3) ? darken(shadow, 0.2) : LAMP_COLOR,
        { radius: 2 },
      );
    return [
      drawRect(x, y, width + 12, 1000 - y, mixColors(wall, shadow, depth)),
      drawPath(
        `M${x - 6} ${y}l${width * 0.2} ${-width * 0.28}h${width * 0.7}L${x + width + 18} ${y}Z`,
        mixColors(roof, shadow, depth),
      ),
      repeat(3, drawWindow),
    ].join('');
  });
}

export function drawSkyline(random, scene) {
  const { sky, shadow, roof, landmark, landmarkColor, foliage } = scene;
  return [
    drawSky(random, scene, 620),
    drawPath('M0 560Q200 490 460 570T1200 530V620H0Z', mixColors(sky.at(-1), shadow, 0.3)),
    drawBand(610, 1000, [sky.at(-1), shadow]),
    drawRipples(random, 615, 700, '#FFFFFF'),
    LANDMARKS[landmark](landmarkColor, roof),
    repeat(4, (rowIndex) => drawHouseRow(random, rowIndex, scene)),
    drawFoliage(random, 40, 900, 170, foliage) + drawFoliage(random, 1160, 930, 190, foliage),
    drawBirds(random, shadow),
  ].join('');
}
