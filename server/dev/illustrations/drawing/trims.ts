import {
  buildCirclePath,
  buildRectanglePath,
  repeatShape,
  transformShapes,
} from './geometry.ts';
import { BRASS, IVORY, SHADE, STEEL } from './paints.ts';
import { drawLine, drawShape } from './shading.ts';

export function drawSeam(path: string): string {
  return (
    transformShapes('translate(1 1)', drawLine(path, '#fff', 1.2, 0.16)) +
    drawLine(path, SHADE, 1.3, 0.45)
  );
}

export function drawStitches(path: string, thread: string = SHADE): string {
  const opacity = thread === SHADE ? 0.45 : 0.8;
  return `<g stroke-dasharray="3.4 3">${drawLine(path, thread, 1, opacity)}</g>`;
}

/** Draws a seam with a row of stitches on each side. */
export function drawFelledSeam(path: string, thread: string): string {
  return [
    drawLine(path, '#fff', 9, 0.08),
    drawSeam(path),
    transformShapes('translate(3 3)', drawStitches(path, thread)),
    transformShapes('translate(-3 -3)', drawStitches(path, thread)),
  ].join('');
}

/** Draws ribs of length `width`, perpendicular to `path`. */
export function drawRibbing(path: string, width: number, pitch = 6): string {
  return `<g stroke-linecap="butt" stroke-dasharray="${pitch * 0.35} ${pitch * 0.65}">${drawLine(path, SHADE, width, 0.22)}</g>`;
}

export function drawZip(path: string, metal = '#d9dce0'): string {
  return `${drawLine(path, SHADE, 8, 0.7)}<g stroke-linecap="butt" stroke-dasharray="1.7 1.4">${drawLine(path, metal, 4.5)}</g>`;
}

export function drawZipPull(
  x: number,
  y: number,
  metal: string = STEEL,
): string {
  return (
    drawShape(buildRectanglePath(x - 4.5, y, 9, 26, 4), metal) +
    drawShape(buildRectanglePath(x - 2, y + 14, 4, 8, 2), SHADE, 0.7)
  );
}

export function drawStud(
  x: number,
  y: number,
  radius = 6,
  fill: string = BRASS,
): string {
  return [
    drawShape(buildCirclePath(x + 0.6, y + 1.4, radius + 0.6), SHADE, 0.4),
    drawShape(buildCirclePath(x, y, radius), fill),
    drawLine(buildCirclePath(x, y, radius * 0.66), '#000', 0.8, 0.25),
  ].join('');
}

export function drawButton(
  x: number,
  y: number,
  radius = 6,
  fill: string = IVORY,
): string {
  const holes = `M${x - 1.4} ${y - 1.4} l2.8 2.8 m0 -2.8 l-2.8 2.8`;
  return drawStud(x, y, radius, fill) + drawLine(holes, '#000', 0.9, 0.4);
}

export function drawButtonColumn(
  x: number,
  rows: number[],
  radius = 6,
  fill: string = IVORY,
): string {
  return rows.map(y => drawButton(x, y, radius, fill)).join('');
}

export function drawBuckle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  const frame = buildRectanglePath(
    x - width / 2,
    y - height / 2,
    width,
    height,
    width / 5,
  );
  const thickness = 2.5 + height / 16;

  return [
    transformShapes(
      'translate(1 2)',
      drawLine(frame, SHADE, thickness + 1, 0.4),
    ),
    drawLine(frame, BRASS, thickness),
    drawLine(
      `M${x - width / 2} ${y} h${width * 0.7}`,
      '#e6c57a',
      thickness * 0.7,
    ),
  ].join('');
}

/** Draws the woven label inside the back of the neck. */
export function drawLabel(y: number): string {
  return (
    drawShape(buildRectanglePath(-13, y, 26, 13, 1), IVORY, 0.92) +
    repeatShape(2, row =>
      drawLine(
        `M${row * 3 - 8} ${y + 4.5 + row * 4} H${8 - row * 3}`,
        '#55504a',
        1,
        0.7,
      ),
    )
  );
}
