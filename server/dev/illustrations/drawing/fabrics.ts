import { getNoise, repeatShape, transformShapes } from './geometry.ts';
import { getShadeColor } from './paints.ts';
import {
  createBretonTile,
  createFloralTile,
  createGinghamTile,
  createLeafTile,
  createLeopardTile,
  createPinstripeTile,
  createPolkaDotTile,
  createTartanTile,
  type Tile,
} from './prints.ts';
import { drawLine } from './shading.ts';

const CABLE =
  'M10 -14 C10 -4 30 4 30 14 M10 14 C10 24 30 32 30 42 M30 -10 Q28 -5 25 -3 M15 4 Q11 7 10 11 M30 18 Q28 23 25 25';

/** Returns a path of `count` short marks, scattered over a square of `size`. */
function buildFlecks(
  size: number,
  count: number,
  mark: string,
  seed: number,
): string {
  return repeatShape(
    count,
    index =>
      `M${(getNoise(index + seed) * size).toFixed(1)} ${(getNoise(index * 3 + seed + 0.5) * size).toFixed(1)} ${mark}`,
  );
}

function createFleckTile(
  shadeColor: string,
  mark: string,
  width: number,
  opacity: number,
): Tile {
  const content =
    drawLine(buildFlecks(64, 160, mark, 1), shadeColor, width, opacity) +
    drawLine(buildFlecks(64, 160, mark, 900), '#fff', width, opacity * 0.7);
  return { width: 64, height: 64, content };
}

function createDenimTile(shadeColor: string): Tile {
  const twill = drawLine(
    repeatShape(33, index => `M${index * 4} 0 l-64 64`),
    '#fff',
    0.9,
    0.13,
  );
  return {
    width: 64,
    height: 64,
    content: twill + createFleckTile(shadeColor, 'v5', 0.6, 0.18).content,
  };
}

function createKnitTile(shadeColor: string): Tile {
  return {
    width: 8,
    height: 6,
    content:
      drawLine('M0 0 L4 5 L8 0 M4 0 V6', shadeColor, 0.8, 0.18) +
      drawLine('M1.5 4 l1 1.5 M6.5 4 l-1 1.5', '#fff', 1.2, 0.12),
  };
}

function createCableTile(shadeColor: string): Tile {
  const content = [
    drawLine('M20 -20 V50', shadeColor, 34, 0.14),
    transformShapes('translate(0 2.5)', drawLine(CABLE, shadeColor, 12, 0.18)),
    drawLine(CABLE, 'url(#base)', 9),
    drawLine(CABLE, '#fff', 4, 0.16),
    drawLine('M46 0 V28 M53 0 V28', shadeColor, 1.6, 0.18),
    drawLine(
      repeatShape(
        7,
        row => `M39 ${row * 4} l3 3 l3 -3 m2 0 l2.5 3 l2.5 -3 m2 0 l3 3 l3 -3`,
      ),
      shadeColor,
      0.7,
      0.16,
    ),
  ];
  return { width: 60, height: 28, content: content.join('') };
}

const TEXTURES = {
  smooth: () => ({ width: 64, height: 64, content: '' }),
  cotton: shadeColor => createFleckTile(shadeColor, 'h3', 0.6, 0.08),
  leather: shadeColor => createFleckTile(shadeColor, 'l1 .5', 1.1, 0.08),
  fleece: shadeColor => createFleckTile(shadeColor, 'q2 -3 4 0', 1.5, 0.1),
  corduroy: shadeColor => ({
    width: 4,
    height: 64,
    content: drawLine('M1 0 V64', shadeColor, 1.2, 0.22),
  }),
  denim: createDenimTile,
  knit: createKnitTile,
  cable: createCableTile,
} satisfies Record<string, (shadeColor: string) => Tile>;

const PRINTS = {
  leaf: createLeafTile,
  floral: createFloralTile,
  leopard: createLeopardTile,
  breton: createBretonTile,
  pinstripe: createPinstripeTile,
  gingham: createGinghamTile,
  tartan: createTartanTile,
  polkaDot: createPolkaDotTile,
};

export type Fabric = keyof typeof TEXTURES | keyof typeof PRINTS;

function isPrint(fabric: Fabric): fabric is keyof typeof PRINTS {
  return fabric in PRINTS;
}

/** Defines the pattern that the FABRIC paint refers to. */
export function defineFabric(
  fabric: Fabric,
  color: string,
  accentColor: string,
): string {
  const { width, height, content } = isPrint(fabric)
    ? PRINTS[fabric](accentColor)
    : TEXTURES[fabric](getShadeColor(color));

  return `<pattern id="fabric" width="${width}" height="${height}" patternUnits="userSpaceOnUse">
    <rect x="-2" y="-2" width="${width + 4}" height="${height + 4}" fill="${color}"/>${content}
  </pattern>`;
}
