import {
  HEIGHT,
  WIDTH,
  darken,
  drawArch,
  drawBand,
  drawCircle,
  drawEllipse,
  drawFoliage,
  drawGlow,
  drawLine,
  drawPath,
  drawRect,
  group,
  lighten,
  repeat,
} from './shapes.mjs';

const CREAM = '#FFF8EC';
const INK = '#2A2230';
const LAMP_COLOR = '#FFDF9E';

function drawLamp(x, y) {
  return (
    drawLine(`M${x} 0V${y - 40}`, INK, 4) +
    drawGlow(x, y, 24, LAMP_COLOR) +
    drawPath(`M${x - 62} ${y}a62 56 0 0 1 124 0Z`, INK)
  );
}

function drawBookRow(random, { left, right, bottom, height, colors }) {
  const books = [];
  for (let x = left; x < right - 14;) {
    const width = Math.min(random(14, 34), right - x);
    const bookHeight = height * (random(62, 94) / 100);
    const color = colors[random(0, colors.length - 1)];
    books.push(drawRect(x, bottom - bookHeight, width - 2, bookHeight, color, { radius: 2 }));
    books.push(
      drawRect(x + 3, bottom - bookHeight + 14, width - 8, random(3, 16), CREAM, { opacity: 0.5 }),
    );
    x += width;
  }
  return books.join('');
}

function drawReadingCorner(random, { wood, view, chair }) {
  const arch =
    drawArch(385, 150, 430, 720, wood) +
    drawArch(410, 175, 380, 700, view) +
    drawGlow(600, 400, 70, lighten(view, 0.7)) +
    drawFoliage(random, 520, 700, 90, '#6F9B68') +
    drawFoliage(random, 690, 690, 80, '#6F9B68') +
    drawLine('M537 190V860M663 190V860M410 370H790M410 540H790', wood, 10) +
    drawRect(385, 730, 430, 140, wood);
  const armchair =
    drawRect(495, 600, 210, 240, chair, { radius: 60 }) +
    drawRect(480, 780, 240, 110, lighten(chair, 0.14), { radius: 24 }) +
    repeat(
      2,
      (index) =>
        drawRect(450 + index * 240, 730, 60, 165, darken(chair, 0.18), { radius: 28 }) +
        drawRect(475 + index * 234, 890, 16, 44, INK),
    );
  return arch + armchair;
}

export function drawBookshelves(random, { wood, books, view, chair }) {
  const drawShelf = (index) =>
    drawBookRow(random, {
      left: 0,
      right: WIDTH,
      bottom: 130 + index * 145,
      height: 125,
      colors: books,
    }) + drawRect(0, 130 + index * 145, WIDTH, 18, wood);
  const ladder = drawLine(
    `M640 60L500 930M760 60L620 930${repeat(8, (index) => `M${626 - index * 16} ${150 + index * 100}h120`)}`,
    lighten(wood, 0.5),
    15,
  );
  return [
    drawRect(0, 0, WIDTH, HEIGHT, darken(wood, 0.62)),
    repeat(6, drawShelf),
    repeat(4, (index) => drawRect(70 + index * 346, 0, 24, 870, wood)),
    drawBand(870, HEIGHT, [darken(wood, 0.35), lighten(wood, 0.1)]),
    drawEllipse(600, 940, 360, 44, books[0], 0.8),
    view ? drawReadingCorner(random, { wood, view, chair }) : ladder,
    drawLamp(270, 300) + drawLamp(930, 300),
  ].join('');
}

function drawBistroSet(x, color) {
  const drawChair = (side) =>
    group(
      `scale(${side} 1)`,
      drawLine('M140 -150Q128 -110 132 -70L142 0M132 -70H76L68 0', color, 8),
    );
  return group(
    `translate(${x} 920)`,
    drawEllipse(0, 2, 170, 12, INK, 0.2),
    drawLine('M0 -115V-4M-34 0H34', INK, 8),
    drawRect(-68, -126, 136, 12, CREAM, { radius: 6 }),
    drawPath('M-30 -150h26q0 24 -13 24t-13 -24Z', CREAM),
    drawChair(1) + drawChair(-1),
  );
}

export function drawShopfront(random, { wall, paint, awning, books }) {
  const drawUpperWindow = (index) => {
    const x = 130 + index * 270;
    return (
      drawRect(x - 34, 20, 198, 170, darken(paint, 0.05)) +
      drawRect(x, 20, 130, 170, darken(wall, 0.6)) +
      drawLine(`M${x + 65} 20V190M${x} 90h130`, CREAM, 5) +
      drawFoliage(random, x + 30, 190, 36, '#6F9B68') +
      drawFoliage(random, x + 100, 190, 36, awning)
    );
  };
  const drawDisplay = (x) =>
    drawRect(x, 440, 260, 300, '#F2B866', { radius: 6 }) +
    (books
      ? repeat(3, (index) =>
          drawBookRow(random, {
            left: x + 8,
            right: x + 254,
            bottom: 570 + index * 84,
            height: 76,
            colors: books,
          }),
        )
      : repeat(2, (index) => drawGlow(x + 70 + index * 120, 560, 17, CREAM)) +
        drawRect(x, 680, 260, 60, '#B9753F'));
  const drawStripe = (index) => {
    const [topX, bottomX] = [190 + index * 58.6, 145 + index * 65];
    const color = index % 2 ? CREAM : awning;
    return (
      drawPath(`M${topX} 350h58.6L${bottomX + 65} 460h-65Z`, color) +
      drawPath(`M${bottomX} 460h65v14a32.5 26 0 0 1 -65 0Z`, darken(color, 0.12))
    );
  };
  return [
    drawBand(0, 850, [lighten(wall, 0.2), wall]),
    repeat(4, drawUpperWindow),
    drawRect(180, 260, 840, 590, paint) + drawRect(160, 250, 880, 22, darken(paint, 0.3)),
    drawLine('M400 311H560M640 311H800M600 295l16 16l-16 16l-16 -16Z', '#E9C67C', 5),
    drawDisplay(220) + drawDisplay(720),
    drawRect(515, 440, 170, 410, darken(paint, 0.35)) +
      drawArch(540, 520, 120, 210, LAMP_COLOR) +
      drawCircle(668, 750, 7, '#E9C67C'),
    repeat(14, drawStripe),
    drawBand(850, HEIGHT, [darken(wall, 0.3), darken(wall, 0.12)]),
    repeat(
      2,
      (index) =>
        drawFoliage(random, 85 + index * 1030, 680, 84, '#5E8A55') +
        drawPath(`M${35 + index * 1030} 770h100l-14 110h-72Z`, '#B5603C'),
    ),
    drawBistroSet(340, darken(awning, 0.15)) + drawBistroSet(860, darken(awning, 0.15)),
  ].join('');
}

function drawCup(china, hasMilk) {
  const drawLeaf = (index) =>
    drawPath(
      `M0 ${88 - index * 34}C${-120 + index * 20} ${40 - index * 34} ${-60 + index * 10} ${-6 - index * 26} 0 ${44 - index * 32}C${60 - index * 10} ${-6 - index * 26} ${120 - index * 20} ${40 - index * 34} 0 ${88 - index * 34}Z`,
      CREAM,
    );
  return [
    drawCircle(18, 22, 232, INK, 0.2) +
      drawCircle(0, 0, 230, china) +
      drawCircle(10, 12, 168, INK, 0.16),
    drawRect(130, -24, 120, 48, lighten(china, 0.45), { radius: 22 }) +
      drawCircle(0, 0, 158, lighten(china, 0.6)),
    drawCircle(0, 0, 138, '#6B3A1E') + drawCircle(0, 0, 126, hasMilk ? '#BC7A42' : '#9A5A2A'),
    hasMilk
      ? repeat(4, drawLeaf) + drawLine('M0 -70V96', '#BC7A42', 4)
      : drawLine('M-80 -20A84 84 0 1 1 -20 80A56 56 0 1 1 44 -20', '#D39A5C', 16, 0.6),
    group(
      'rotate(52)',
      drawEllipse(196, -50, 19, 32, '#D8D4CF'),
      drawLine('M196 -30V130', '#D8D4CF', 10),
    ),
  ].join('');
}

function drawTart(random, x, y) {
  const drawSpot = () =>
    drawEllipse(
      x + random(-38, 38),
      y + random(-38, 38),
      random(7, 18),
      random(6, 13),
      '#7A3E17',
      0.65,
    );
  return (
    drawCircle(x + 6, y + 8, 84, INK, 0.18) +
    drawCircle(x, y, 84, '#C98A43') +
    drawCircle(x, y, 74, '#E3AE62') +
    drawCircle(x, y, 63, '#F7CB52') +
    repeat(7, drawSpot)
  );
}

function drawCroissant() {
  const drawSegment = (step) =>
    group(
      `rotate(${step * 24} 0 110)`,
      drawEllipse(
        0,
        -20,
        40 - Math.abs(step) * 6,
        74 - Math.abs(step) * 19,
        darken('#EBB061', Math.abs(step) * 0.1),
      ),
    );
  return [-2, 2, -1, 1, 0].map(drawSegment).join('');
}

export function drawTabletop(random, { table, pattern, china, hasMilk, hasTarts }) {
  const drawTile = (index) =>
    group(
      `translate(${(index % 9) * 150} ${Math.floor(index / 9) * 150})`,
      drawLine('M0 -62L62 0L0 62L-62 0ZM75 -75V75H-75', pattern, 4, 0.5),
      repeat(4, (petal) => group(`rotate(${petal * 90})`, drawEllipse(0, 22, 9, 18, pattern, 0.6))),
    );
  const drawPlank = (index) =>
    drawRect(0, index * 125, WIDTH, 122, darken(table, random(0, 14) / 100));
  return [
    drawRect(0, 0, WIDTH, HEIGHT, pattern ? table : darken(table, 0.35)),
    pattern ? repeat(72, drawTile) : repeat(8, drawPlank),
    group('translate(470 450) rotate(-24)', drawCup(china, hasMilk)),
    group(
      'translate(860 690)',
      drawCircle(14, 18, 206, INK, 0.2),
      drawCircle(0, 0, 204, CREAM),
      drawCircle(0, 0, 170, '#F0E6D4'),
      hasTarts
        ? drawTart(random, -62, -48) + drawTart(random, 66, 52)
        : group('rotate(-25)', drawCroissant()),
    ),
    drawFoliage(random, 1050, 130, 130, '#5E8A55'),
    group(
      'translate(40 760) rotate(14)',
      drawRect(10, 12, 300, 380, INK, { radius: 12, opacity: 0.2 }),
      drawRect(0, 0, 300, 380, darken(china, 0.3), { radius: 12 }),
      drawRect(250, 0, 14, 380, INK),
    ),
  ].join('');
}
