import {
  HEIGHT,
  WIDTH,
  darken,
  drawBand,
  drawBirds,
  drawEllipse,
  drawFoliage,
  drawLine,
  drawPath,
  drawRect,
  drawRipples,
  drawSky,
  group,
  lighten,
  mixColors,
  repeat,
} from './shapes.mjs';

function drawPeak(random, { x, top, base, slope, color, hasSnow }) {
  const height = base - top;
  const tracePoints = (direction, jitter) =>
    [0.14, 0.3, 0.5, 0.74, 1].map((ratio) => [
      x + direction * ratio * height * slope + random(-jitter, jitter),
      top + ratio * height,
    ]);
  const [left, spine, right] = [tracePoints(-1, 20), tracePoints(0.12, 34), tracePoints(1, 20)];
  const drawFace = (first, second, fill) =>
    drawPath(`M${x} ${top}L${[...first, ...second.toReversed()].join(' ')}Z`, fill);
  const drawSnow = (edge, fill) => {
    const notch = [(edge[1][0] + spine[1][0]) / 2, top + height * 0.22];
    return drawFace([...edge.slice(0, 2), notch], spine.slice(0, 2), fill);
  };
  return [
    drawFace(left, right, lighten(color, 0.16)),
    drawFace(spine, right, darken(color, 0.2)),
    hasSnow ? drawSnow(left, '#FFF8EC') + drawSnow(right, lighten(color, 0.6)) : '',
  ].join('');
}

function drawPine(x, y, height, color) {
  return repeat(4, (index) => {
    const halfWidth = height * (0.1 + index * 0.045);
    return drawPath(
      `M${x} ${y - height + index * height * 0.19}l${halfWidth} ${height * 0.4}h${-2 * halfWidth}Z`,
      color,
    );
  });
}

export function drawMountains(random, scene) {
  const { sky, rock, ground, lake, peaks, slope, hasSnow } = scene;
  const base = 690;
  const haze = mixColors(rock, sky.at(-1), 0.62);
  const range = peaks
    .map(([x, top]) => drawPeak(random, { x, top, base, slope, color: rock, hasSnow }))
    .join('');
  const valley = lake
    ? drawBand(base, HEIGHT, [lighten(lake, 0.3), lake]) +
      `<g opacity="0.25">${group(`translate(0 ${base * 1.55}) scale(1 -0.55)`, range)}</g>` +
      drawRipples(random, base + 15, 930, '#FFFFFF')
    : drawPath(`M0 640Q300 600 620 670Q900 700 1200 630V1000H0Z`, lighten(ground, 0.25)) +
      drawPath(`M0 790Q400 690 760 760T1200 740V1000H0Z`, ground) +
      drawPath(
        'M420 1000C480 880 760 860 640 790S600 720 660 690C630 730 640 750 690 785C840 870 640 900 660 1000Z',
        lighten(ground, 0.68),
      );
  const drawTree = (index) => {
    const inset = random(0, 290);
    return drawPine(
      index % 2 ? inset : WIDTH - inset,
      850 + inset * 0.35,
      random(150, 330) - inset * 0.3,
      darken(ground, 0.4 + index * 0.015),
    );
  };
  return [
    drawSky(random, scene, base),
    repeat(7, (index) =>
      drawPeak(random, { x: index * 200, top: random(380, 500), base, slope: 1.3, color: haze }),
    ),
    range,
    valley,
    repeat(20, drawTree),
    drawPath('M0 810Q260 860 480 1000H0ZM1200 810Q940 860 720 1000H1200Z', darken(ground, 0.62)),
    drawBirds(random, darken(rock, 0.5)),
  ].join('');
}

function drawCliff(random, { x, top, width, base, color }) {
  const outline = `M${x} ${base}L${x + width * 0.1} ${(top + base) / 2}L${x + width * 0.24} ${top + 30}L${x + width * 0.45} ${top}`;
  const rightSide = `L${x + width * 0.72} ${top + 26}L${x + width * 0.8} ${top + (base - top) * 0.45}L${x + width * 0.92} ${top + (base - top) * 0.6}L${x + width} ${base}`;
  const drawStratum = () =>
    drawLine(
      `M${x + width * 0.22 + random(0, 20)} ${random(top + 60, base - 15)}h${width * 0.22}`,
      darken(color, 0.2),
      4,
      0.4,
    );
  return [
    drawEllipse(x + width / 2, base, width * 0.62, 13, '#FFFFFF', 0.6),
    drawPath(`${outline}${rightSide}Z`, color),
    drawPath(
      `M${x + width * 0.45} ${top}${rightSide}H${x + width * 0.6}L${x + width * 0.52} ${(top + base) / 2}Z`,
      darken(color, 0.24),
    ),
    repeat(6, drawStratum),
    width > 300
      ? repeat(3, (index) =>
          drawFoliage(random, x + width * (0.3 + index * 0.17), top + 6, 52, '#5E8A55'),
        )
      : '',
  ].join('');
}

function drawParasol(x, y, color) {
  return group(
    `translate(${x} ${y})`,
    drawEllipse(30, 4, 130, 20, '#6B4A2B', 0.2),
    drawPath('M40 -8h120l40 40h-130Z', lighten(color, 0.2)),
    group(
      'rotate(-10)',
      drawRect(-3, -190, 6, 190, '#5B4636'),
      drawPath('M-125 -150Q0 -290 125 -150Z', color),
      drawPath('M-48 -150Q-36 -205 0 -220Q36 -205 48 -150Z', '#FFF8EC'),
    ),
  );
}

export function drawBeach(random, scene) {
  const { sea, sand, rock, cliffs, parasol, boatX } = scene;
  const horizon = 450;
  const shore = 'M0 740C260 700 380 820 680 790S1040 700 1200 730';
  return [
    drawSky(random, scene, horizon),
    drawBand(horizon, 860, sea),
    drawRipples(random, horizon + 10, 720, '#FFFFFF'),
    group(
      `translate(${boatX} 540)`,
      drawPath('M-44 0h92l-18 18h-60Z', '#2A2F45'),
      drawPath('M0 -6V-120L52 -6ZM-8 -6V-92L-44 -6Z', '#FFF8EC'),
    ),
    ...cliffs.map(([x, top, width, base]) =>
      drawCliff(random, { x, top, width, base, color: rock }),
    ),
    group('translate(0 -34)', drawLine(shore, '#FFFFFF', 5, 0.5)),
    drawPath(`${shore}V1000H0Z`, darken(sand, 0.1)),
    drawLine(shore, '#FFFFFF', 16, 0.9),
    group('translate(0 40)', drawPath(`${shore}V1000H0Z`, sand)),
    drawParasol(parasol.x, 890, parasol.color),
    drawBirds(random, darken(sea[0], 0.5)),
  ].join('');
}
