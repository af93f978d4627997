// SVG building blocks. Scenes are drawn on a 1200 by 1000 canvas, and keep their subject near the
// centre, because the app crops photos to squares and to wide strips.
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export const WIDTH = 1200;
export const HEIGHT = 1000;

/** Returns `random(min, max)`, which gives integers. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed).jump();
  return (min, max) => unsafeUniformIntDistribution(min, max, generator);
}

export function repeat(count, draw) {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function mixColors(from, to, ratio) {
  const getChannel = (color, index) => parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
  const mixChannel = (index) =>
    getChannel(from, index) * (1 - ratio) + getChannel(to, index) * ratio;
  return `#${repeat(3, (index) => Math.round(mixChannel(index)).toString(16).padStart(2, '0'))}`;
}

export const darken = (color, ratio) => mixColors(color, '#14101E', ratio);
export const lighten = (color, ratio) => mixColors(color, '#FFF8EC', ratio);

export function drawRect(x, y, width, height, fill, { radius = 0, opacity = 1 } = {}) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill, opacity = 1) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawCircle(x, y, radius, fill, opacity) {
  return drawEllipse(x, y, radius, radius, fill, opacity);
}

export function drawPath(commands, fill, opacity = 1) {
  return `<path d="${commands}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawLine(commands, stroke, width, opacity = 1) {
  return `<path d="${commands}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

/** A rectangle with a semicircular top. */
export function drawArch(x, y, width, height, fill, opacity) {
  const radius = width / 2;
  const commands = `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
  return drawPath(commands, fill, opacity);
}

export function group(transform, ...children) {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

/** Fills the full width between two heights with a vertical gradient. */
export function drawBand(top, bottom, colors) {
  const id = `band${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + drawRect(0, top, WIDTH, bottom - top, `url(#${id})`);
}

export function drawGlow(x, y, radius, color) {
  return (
    repeat(3, (index) => drawCircle(x, y, radius * (1.5 + index * 0.7), color, 0.11)) +
    drawCircle(x, y, radius, color)
  );
}

export function drawSky(random, { sky, sun }, horizon) {
  const drawCloud = () => {
    const [x, y, width] = [random(-100, 1100), random(60, horizon - 260), random(160, 340)];
    const style = { radius: 15, opacity: 0.3 };
    const color = lighten(sky.at(-1), 0.7);
    return (
      drawRect(x, y, width, 30, color, style) +
      drawRect(x + 60, y - 30, width / 2, 30, color, style)
    );
  };
  return (
    drawBand(0, horizon, sky) +
    drawGlow(sun.x, sun.y, sun.radius ?? 62, sun.color ?? '#FFF3D6') +
    repeat(5, drawCloud)
  );
}

export function drawBirds(random, color) {
  const [left, top] = [random(250, 800), random(170, 260)];
  return repeat(4, (index) =>
    drawLine(`M${left + index * 46} ${top + random(0, 60)}q10 -11 18 0q8 -11 18 0`, color, 3, 0.6),
  );
}

export function drawRipples(random, top, bottom, color) {
  return repeat(36, () =>
    drawRect(random(0, WIDTH), random(top, bottom), random(30, 140), 4, color, {
      radius: 2,
      opacity: 0.35,
    }),
  );
}

export function drawFoliage(random, x, y, radius, color) {
  return repeat(46, (index) => {
    const [angle, distance] = [random(0, 628) / 100, random(0, radius)];
    const shade = mixColors(darken(color, 0.35), lighten(color, 0.15), index / 46);
    return drawCircle(
      x + Math.cos(angle) * distance,
      y + Math.sin(angle) * distance * 0.8,
      radius / random(3, 6),
      shade,
    );
  });
}
