import {
  buildRectanglePath,
  getNoise,
  repeatShape,
  transformShapes,
} from './drawing/geometry.ts';
import { getShadeColor, mixColors } from './drawing/paints.ts';
import { drawFolds, drawLine, drawShape } from './drawing/shading.ts';
import { drawStud } from './drawing/trims.ts';

export const BACKDROP_COLORS = {
  ash: '#e4dacb',
  blush: '#e8c6bd',
  butter: '#f0dfae',
  chalk: '#ebe5da',
  clay: '#d9a98c',
  lilac: '#d3cbe0',
  mist: '#d5dfdc',
  oak: '#dfc5a0',
  peach: '#ecd3b8',
  sage: '#b9c7b4',
  sky: '#bfd0dc',
};

const FULL_CANVAS = 'M-300 0 H300 V800 H-300Z';
const WINDOW_LIGHT =
  'M-300 40 L-70 -20 L-70 300 L-300 390Z M-48 -26 L200 -90 L200 196 L-48 292Z M-300 414 L-70 324 L-70 640 L-300 760Z M-48 316 L200 220 L200 500 L-48 628Z';
const HANGER_HOOK = 'M0 128 V100 C0 88 17 86 17 70 C17 48 -16 48 -17 68';
const HANGER_ARMS =
  'M0 118 C20 118 26 132 50 143 L128 180 Q136 192 122 194 L40 160 Q0 144 -40 160 L-122 194 Q-136 192 -128 180 L-50 143 C-26 132 -20 118 0 118Z';

function drawWall(): string {
  return repeatShape(4, index =>
    transformShapes(
      `translate(${index * 2.5} ${index * 2})`,
      drawShape(WINDOW_LIGHT, '#fffaf0', 0.075),
    ),
  );
}

function drawDoorPanel(
  x: number,
  y: number,
  height: number,
  shadeColor: string,
): string {
  return [
    drawShape(buildRectanglePath(x, y, 215, height, 1), shadeColor, 0.04),
    drawLine(`M${x} ${y + height} V${y} h215`, shadeColor, 5, 0.14),
    drawLine(`M${x} ${y + height} h215 V${y}`, '#fff', 5, 0.3),
    drawLine(`M${x + 18} ${y + height - 18} V${y + 18} h179`, '#fff', 2, 0.3),
    drawLine(
      `M${x + 18} ${y + height - 18} h179 V${y + 18}`,
      shadeColor,
      2,
      0.12,
    ),
  ].join('');
}

function drawDoor(color: string): string {
  const shadeColor = getShadeColor(color);
  return [-250, 35]
    .map(
      x =>
        drawDoorPanel(x, 44, 470, shadeColor) +
        drawDoorPanel(x, 586, 300, shadeColor),
    )
    .join('');
}

function drawFloorboards(color: string): string {
  const grainColor = mixColors(color, '#5c3a1a', 0.7);

  const boards = repeatShape(6, board => {
    const x = board * 112 - 340;
    const grain = repeatShape(7, line => {
      const bend = getNoise(board * 20 + line) * 26 - 13;
      return drawLine(
        `M${x + 6 + line * 16} 0 c${bend} 250 ${-bend} 480 0 800`,
        grainColor,
        0.6 + getNoise(line + board) * 2,
        0.09,
      );
    });
    const joints = `M${x} 0 V800 M${x} ${getNoise(board + 3) * 800} h112`;

    return (
      drawShape(
        `M${x} 0 h112 V800 h-112Z`,
        grainColor,
        getNoise(board) * 0.14,
      ) +
      grain +
      drawLine(joints, grainColor, 1.4, 0.4)
    );
  });

  return boards + drawWall();
}

function drawLinen(color: string): string {
  const threads = repeatShape(
    12,
    index =>
      `M0 ${(index + getNoise(index)) * 5} h60 M${(index + getNoise(index + 1)) * 5} 0 v60`,
  );
  const weave = `<pattern id="weave" width="60" height="60" patternUnits="userSpaceOnUse">${drawLine(threads, '#fff', 0.8, 0.2)}</pattern>`;
  const creases =
    'M-380 260 Q-160 200 40 -40 M-360 130 Q-220 110 -120 -30 M-360 700 Q-240 560 -20 520 M-40 860 Q120 660 380 620 M140 840 Q220 740 380 720 M100 300 Q220 200 380 190';

  return `<g color="${getShadeColor(color)}">${weave}${drawShape(FULL_CANVAS, 'url(#weave)')}${drawFolds(creases, 34, 0.3)}</g>`;
}

/** The top face spans y = 534 to 678, where standing items have their baseline. */
function drawPlinth(color: string): string {
  const shadeColor = getShadeColor(color);

  return [
    drawShape('M-225 600 V290 A225 225 0 0 1 225 290 V600Z', '#fffaf0', 0.32),
    drawShape('M-300 640 H300 V800 H-300Z', shadeColor, 0.14),
    drawShape('M-278 606 V800 H278 V606Z', mixColors(color, '#ffffff', 0.28)),
    repeatShape(21, index =>
      drawLine(
        `M${-276 * Math.cos((index * Math.PI) / 20)} 612 V800`,
        shadeColor,
        3,
        0.04 + index * 0.004,
      ),
    ),
    `<ellipse cy="606" rx="278" ry="72" fill="${mixColors(color, '#ffffff', 0.62)}"/>`,
  ].join('');
}

const BACKDROPS = {
  wall: drawWall,
  door: drawDoor,
  floorboards: drawFloorboards,
  linen: drawLinen,
  plinth: drawPlinth,
} satisfies Record<string, (color: string) => string>;

export type Backdrop = keyof typeof BACKDROPS;

export function drawBackdrop(backdrop: Backdrop, color: string): string {
  return drawShape(FULL_CANVAS, color) + BACKDROPS[backdrop](color);
}

export function drawHanger(): string {
  return [
    drawStud(0, 66, 10, '#b98b5a'),
    drawLine(HANGER_HOOK, '#a5823f', 3.6),
    drawShape(HANGER_ARMS, '#c99a63'),
    drawLine(HANGER_ARMS, '#8f6436', 1, 0.6),
    drawLine('M-120 183 L-44 148 Q0 118 44 148 L120 183', '#e8c593', 2, 0.7),
  ].join('');
}
