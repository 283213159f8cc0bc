import {
  buildCirclePath,
  getNoise,
  repeatShape,
  transformShapes,
} from './geometry.ts';
import { IVORY, mixColors } from './paints.ts';
import { drawLine, drawShape } from './shading.ts';

export interface Tile {
  width: number;
  height: number;
  content: string;
}

const LEAF = 'M0 -42 C20 -24 22 14 0 42 C-18 16 -20 -22 0 -42Z';
const LEAF_HALF = 'M0 -42 C20 -24 22 14 0 42 Q3 0 0 -42Z';
const PETAL = 'M0 0 C-8 -5 -6 -14 0 -14 C6 -14 8 -5 0 0Z';
const ROSETTE = 'M-6 -5 Q-1 -10 5 -6 M8 -2 Q9 5 3 7 M-2 7 Q-8 6 -8 0';

/** Scatters motifs over a jittered grid, repeating those at the edges so that the tile is seamless. */
function scatterMotifs(
  size: number,
  gridSize: number,
  drawMotif: (index: number) => string,
): Tile {
  const cellSize = size / gridSize;
  const margin = cellSize * 1.3;
  const wrapCoordinate = (value: number): number[] =>
    [value - size, value, value + size].filter(
      copy => copy > -margin && copy < size + margin,
    );

  const content = repeatShape(gridSize ** 2, index => {
    const row = Math.floor(index / gridSize);
    const x =
      ((index % gridSize) + (row % 2) / 2 + getNoise(index) * 0.4) * cellSize;
    const y = (row + getNoise(index + 50) * 0.4) * cellSize;
    const orientation = `rotate(${getNoise(index + 99) * 360}) scale(${0.8 + getNoise(index + 7) * 0.35})`;

    return wrapCoordinate(x)
      .flatMap(copyX =>
        wrapCoordinate(y).map(copyY =>
          transformShapes(
            `translate(${copyX} ${copyY}) ${orientation}`,
            drawMotif(index),
          ),
        ),
      )
      .join('');
  });

  return { width: size, height: size, content };
}

export function createLeafTile(accentColor: string): Tile {
  const colors = [
    accentColor,
    mixColors(accentColor, '#0c2350', 0.7),
    mixColors(accentColor, '#d9f5e6', 0.5),
    mixColors(accentColor, '#1668a8', 0.6),
    accentColor,
    '#e4c465',
    mixColors(accentColor, '#06302c', 0.5),
  ];
  const veins = `M0 -36 Q3 0 0 46 ${repeatShape(5, row => `M-10 ${row * 11 - 24} l11 10 l11 -10`)}`;

  return scatterMotifs(
    216,
    6,
    index =>
      drawShape(LEAF, colors[index % colors.length] ?? accentColor) +
      drawShape(LEAF_HALF, '#04202c', 0.2) +
      drawLine(veins, IVORY, 0.8, 0.6),
  );
}

export function createFloralTile(accentColor: string): Tile {
  return scatterMotifs(144, 4, index => {
    const petalColor = index % 3 === 0 ? IVORY : accentColor;

    return transformShapes(
      `scale(${index % 2 === 0 ? 0.95 : 0.6})`,
      transformShapes(
        'translate(12 13) rotate(-42) scale(.24)',
        drawShape(LEAF, '#7f9f72'),
      ),
      transformShapes(
        'translate(-16 7) rotate(66) scale(.2)',
        drawShape(LEAF, '#5d8663'),
      ),
      repeatShape(5, petal =>
        transformShapes(`rotate(${petal * 72})`, drawShape(PETAL, petalColor)),
      ),
      drawShape(buildCirclePath(0, 0, 3.4), '#dfa43a'),
    );
  });
}

export function createLeopardTile(accentColor: string): Tile {
  return scatterMotifs(
    152,
    6,
    () =>
      drawShape(buildCirclePath(0, 0, 7), accentColor) +
      drawLine(ROSETTE, '#24170f', 3.8) +
      drawLine('M12 10 l1.5 1', '#24170f', 3),
  );
}

export function createBretonTile(accentColor: string): Tile {
  return {
    width: 96,
    height: 24,
    content: drawShape('M0 4 H96 V13 H0Z', accentColor),
  };
}

export function createPinstripeTile(accentColor: string): Tile {
  return {
    width: 10,
    height: 96,
    content: drawShape('M2 0 H5 V96 H2Z', accentColor),
  };
}

export function createGinghamTile(accentColor: string): Tile {
  return {
    width: 24,
    height: 24,
    content:
      drawShape('M0 0 H12 V24 H0Z', accentColor, 0.55) +
      drawShape('M0 0 H24 V12 H0Z', accentColor, 0.55),
  };
}

export function createTartanTile(accentColor: string): Tile {
  const content = [
    drawLine('M20 -20 V110', accentColor, 30, 0.55),
    drawLine('M-20 20 H110', accentColor, 30, 0.55),
    drawLine('M46 0 V80 M0 46 H80 M74 0 V80 M0 74 H80', accentColor, 4, 0.45),
    drawLine('M60 0 V80 M0 60 H80', IVORY, 1.6, 0.6),
    drawLine('M20 0 V80 M0 20 H80', '#e8c15a', 1.3, 0.6),
    drawLine(
      repeatShape(40, index => `M${index * 4} 0 l-80 80`),
      '#fff',
      0.8,
      0.1,
    ),
  ];
  return { width: 80, height: 80, content: content.join('') };
}

export function createPolkaDotTile(accentColor: string): Tile {
  return {
    width: 32,
    height: 32,
    content: drawShape(
      buildCirclePath(8, 8, 4) + buildCirclePath(24, 24, 4),
      accentColor,
    ),
  };
}
