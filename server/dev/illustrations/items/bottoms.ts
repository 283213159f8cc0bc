import {
  buildSymmetricPath,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import { ACCENT, BASE, GOLD_THREAD, LINING, SHADE } from '../drawing/paints.ts';
import {
  drawFolds,
  drawHighlight,
  drawPanel,
  drawPatch,
  drawShape,
} from '../drawing/shading.ts';
import {
  drawButton,
  drawFelledSeam,
  drawRibbing,
  drawSeam,
  drawStitches,
  drawStud,
} from '../drawing/trims.ts';

const JEANS = buildSymmetricPath(
  'M0 110 L106 100 C128 160 138 220 138 290 C138 380 132 440 134 500 C138 580 134 660 136 730 Q90 742 44 734 C40 650 34 570 32 500 C26 430 14 350 0 296',
);
const WIDE_TROUSERS = buildSymmetricPath(
  'M0 110 L104 100 C126 160 136 220 142 290 C152 440 170 600 182 728 Q104 750 26 736 C20 600 12 420 0 306',
);
const SHORTS = buildSymmetricPath(
  'M0 110 L106 100 C130 160 146 240 156 336 Q90 364 16 360 Q8 320 0 290',
);
const WAISTBAND = buildSymmetricPath(
  'M0 92 Q56 92 102 78 L108 106 Q56 120 0 120',
);
const PLEAT_COUNT = 22;

function drawWaistband(thread: string): string {
  return [
    drawPanel('M-102 78 Q0 58 102 78 L100 104 H-100Z', [], {
      fill: LINING,
      depth: 8,
    }),
    drawPatch(WAISTBAND, [
      drawStitches('M-102 84 Q0 111 102 84 M-106 101 Q0 129 106 101', thread),
    ]),
    mirrorShapes(drawPatch('M54 86 L63 85 L66 122 L57 123Z')),
  ].join('');
}

function drawDenimFront(): string {
  return [
    mirrorShapes(
      drawHighlight(78, 330, 48, 170, 0.26),
      drawFolds(
        'M14 262 Q60 246 118 252 M16 286 Q60 280 112 298 M26 240 Q66 220 116 216',
        7,
        0.55,
      ),
      drawFelledSeam('M52 118 C54 160 84 176 126 172', GOLD_THREAD),
      drawStud(58, 128, 3),
      drawStud(118, 166, 3),
    ),
    drawSeam('M0 120 V296'),
    drawStitches(
      'M28 122 V214 Q26 238 3 244 M23 122 V212 Q21 232 3 238 M4 122 V290 M-72 126 L-104 122 M-74 126 L-77 158',
      GOLD_THREAD,
    ),
  ].join('');
}

export function drawJeans(): string {
  const legDetails = mirrorShapes(
    drawFolds(
      'M30 470 Q80 494 132 478 M36 520 Q84 512 130 536 M40 650 Q90 680 134 660 M44 696 Q84 688 132 704',
      11,
      0.5,
    ),
    drawFelledSeam('M4 296 C20 350 32 430 38 500 L50 734', GOLD_THREAD),
    drawStitches('M44 722 Q90 730 136 718', GOLD_THREAD),
  );

  return [
    drawPanel(JEANS, [
      drawDenimFront(),
      legDetails,
      drawFolds('M-110 340 Q-70 420 -84 620 M104 520 Q84 600 98 700', 12, 0.6),
    ]),
    drawWaistband(GOLD_THREAD),
    drawStud(6, 106, 7),
  ].join('');
}

export function drawTrousers(): string {
  const legDetails = mirrorShapes(
    drawFolds('M58 110 Q96 520 118 1000', 16),
    drawFolds('M84 110 Q96 190 100 290 M10 300 Q36 320 50 400', 7),
    drawFolds('M130 380 Q146 600 170 900', 12, 0.7),
    drawSeam('M92 112 Q104 170 132 206'),
    drawStitches('M26 718 Q104 732 180 710'),
  );

  return [
    drawPanel(WIDE_TROUSERS, [
      legDetails,
      drawSeam('M0 120 V306'),
      drawStitches('M24 122 V220 Q22 242 2 248'),
    ]),
    drawWaistband(SHADE),
    drawButton(6, 106, 6.5, ACCENT),
  ].join('');
}

export function drawShorts(): string {
  return transformShapes(
    'translate(0 66) scale(1.5)',
    drawPanel(SHORTS, [drawDenimFront()], { depth: 16 }),
    mirrorShapes(
      drawPatch('M13 338 Q90 342 155 314 L160 340 Q92 370 16 364Z', [
        drawShape('M0 300 H170 V380 H0Z', '#fff', 0.3),
        drawFolds('M20 350 Q90 356 150 328', 4),
      ]),
    ),
    drawWaistband(GOLD_THREAD),
    drawStud(6, 106, 7),
  );
}

export function drawPleatedSkirt(): string {
  const getWaistPoint = (position: number): string => `${position * 88} 186`;
  const getHemPoint = (position: number, drop = 0): string =>
    `${position * 222} ${690 - position ** 2 * 46 + drop}`;
  const buildPleat = (from: number, to: number): string =>
    `M${getWaistPoint(from)} Q${from * 150} 330 ${getHemPoint(from)} L${getHemPoint(to, 6)} Q${to * 150} 330 ${getWaistPoint(to)}Z`;

  const pleatWidth = 2 / PLEAT_COUNT;
  const pleats = repeatShape(PLEAT_COUNT, index => {
    const start = index * pleatWidth - 1;
    const highlight = drawShape(
      buildPleat(start + pleatWidth * 0.7, start + pleatWidth),
      '#fff',
      0.14,
    );
    const shadow = drawShape(
      buildPleat(start, start + pleatWidth * 0.36),
      SHADE,
      0.24,
    );

    return drawPanel(
      buildPleat(start, start + pleatWidth),
      [shadow, highlight, drawHighlight(-40, 380, 190, 150, 0.2)],
      { depth: 2 },
    );
  });

  return [
    drawPanel('M-88 156 Q0 140 88 156 V180 H-88Z', [], {
      fill: LINING,
      depth: 6,
    }),
    pleats,
    drawPatch(
      'M-88 156 Q0 170 88 156 L90 190 Q0 204 -90 190Z',
      [drawRibbing('M-90 180 H90', 50, 4)],
      BASE,
    ),
  ].join('');
}
