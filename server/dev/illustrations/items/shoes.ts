// Shoes are drawn in profile, with the toe at positive x and the sole on y = 0.
import {
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import {
  ACCENT,
  BRASS,
  GOLD_THREAD,
  IVORY,
  LINING,
  SHADE,
  STEEL,
} from '../drawing/paints.ts';
import {
  drawGloss,
  drawHighlight,
  drawLine,
  drawPanel,
  drawPatch,
  drawSoftLine,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawRibbing,
  drawSeam,
  drawStitches,
  drawStud,
} from '../drawing/trims.ts';
import { drawPair } from './shoePair.ts';

const TRAINER_UPPER =
  'M-196 -36 C-208 -80 -198 -130 -184 -168 C-160 -172 -146 -138 -108 -138 C-76 -138 -62 -164 -46 -184 C10 -150 60 -120 116 -104 C170 -94 206 -80 208 -40Z';
const TRAINER_SOLE =
  'M-202 -46 C-80 -38 110 -36 212 -50 Q220 -14 196 -6 Q150 2 80 0 H-180 Q-208 0 -202 -46Z';
const HEEL_UPPER =
  'M-160 -256 C-120 -236 -80 -170 -20 -122 C20 -90 60 -80 92 -92 C130 -66 190 -44 216 -14 C180 0 100 2 50 -4 C-10 -12 -50 -100 -110 -138 Q-140 -154 -174 -158 C-192 -190 -180 -232 -160 -256Z';
const STILETTO =
  'M-175 -162 Q-140 -164 -108 -138 C-136 -126 -142 -80 -142 0 H-155 C-154 -70 -160 -120 -175 -162Z';
const LOAFER_UPPER =
  'M-192 -34 C-204 -70 -196 -110 -184 -134 C-130 -118 -70 -108 -34 -122 L-14 -152 C30 -130 90 -102 146 -90 C194 -80 210 -54 206 -24 C120 -8 10 -14 -80 -32Z';
const LOAFER_SOLE =
  'M-196 -38 L-80 -36 C10 -18 120 -14 212 -28 L210 -12 C130 4 20 2 -40 -12 L-88 -18 L-90 0 H-192Z';
const SANDAL_FOOTBED =
  'M96 170 C150 166 200 230 204 320 C206 400 184 450 180 520 C180 600 160 640 118 640 C70 640 56 596 60 530 C64 470 66 440 50 380 C30 300 30 176 96 170Z';

export function drawTrainers(): string {
  const laces = repeatShape(6, index => {
    const x = index * 23 - 46;
    const y = index * 12.4 - 154;
    return (
      drawStud(x, y, 4.5, STEEL) +
      drawLine(`M${x} ${y} l20 -17`, SHADE, 8, 0.35) +
      drawLine(`M${x} ${y} l20 -18`, '#fffdf8', 6)
    );
  });
  const overlays = [
    drawHighlight(0, -110, 150, 50, 0.25),
    drawPatch(
      'M-66 -134 L4 -102 L-30 -30 H-112Z',
      [drawStitches('M-64 -126 L-104 -36 M-4 -100 L-35 -34', IVORY)],
      ACCENT,
    ),
    drawPatch('M-210 -180 L-150 -160 Q-150 -120 -210 -112Z', [], ACCENT),
    drawPatch('M120 -108 Q100 -70 116 -30 H220 V-110Z', [
      drawStitches('M126 -104 Q107 -70 122 -36'),
    ]),
    drawSeam('M-72 -146 Q20 -92 100 -78 M-200 -92 Q-140 -86 -126 -40'),
    drawStitches('M-74 -139 Q18 -85 98 -71 M-152 -140 Q-110 -118 -78 -136'),
  ];

  return drawPair(
    [
      drawPanel('M-184 -168 Q-120 -180 -52 -176 L-70 -120 H-160Z', [], {
        fill: LINING,
        depth: 14,
      }),
      drawPatch('M-70 -160 Q-72 -204 -44 -204 Q-10 -180 30 -140Z'),
      drawPanel(TRAINER_UPPER, overlays, { depth: 14 }),
      laces,
      drawPanel(
        TRAINER_SOLE,
        [
          drawLine('M-204 -3 H80 Q160 0 214 -12', '#c4925a', 16),
          drawStitches('M-200 -36 C-80 -28 110 -26 212 -40'),
        ],
        { fill: IVORY, depth: 6 },
      ),
    ].join(''),
    1.08,
  );
}

export function drawHeels(): string {
  return drawPair(
    [
      drawPanel(
        STILETTO,
        [
          drawGloss('M-160 -140 Q-148 -90 -148 -14', 6),
          drawLine('M-160 -2 H-136', '#211a18', 10),
        ],
        { depth: 6 },
      ),
      drawPanel(
        'M-160 -256 C-96 -250 -50 -170 10 -128 Q50 -100 92 -92 L60 -50 L-60 -110Z',
        [],
        { fill: '#e2bf9a', depth: 12 },
      ),
      drawLine(
        'M-110 -136 C-50 -98 -10 -10 50 -2 C100 4 180 2 214 -12',
        '#4a3223',
        6,
      ),
      drawPanel(
        HEEL_UPPER,
        [
          drawGloss('M-160 -214 Q-110 -190 -70 -138', 26),
          drawHighlight(120, -50, 64, 22, 0.4),
          drawStitches(
            'M-162 -247 C-122 -228 -84 -164 -24 -116 C18 -84 60 -73 96 -86',
          ),
        ],
        { depth: 16 },
      ),
    ].join(''),
    1.08,
  );
}

export function drawLoafers(): string {
  const apron = 'M30 -104 C80 -74 150 -62 192 -70';

  return drawPair(
    [
      drawPanel('M-184 -134 Q-100 -154 -14 -150 L-30 -100 H-170Z', [], {
        fill: '#c79b6c',
        depth: 20,
      }),
      drawPanel(
        LOAFER_UPPER,
        [
          drawGloss('M-170 -84 Q-100 -68 -30 -74', 30, 0.2),
          drawHighlight(140, -54, 60, 16, 0.45),
          drawLine(apron, SHADE, 6, 0.5),
          drawStitches(apron, GOLD_THREAD),
          drawStitches('M-186 -124 C-130 -108 -70 -98 -30 -113', GOLD_THREAD),
          drawSeam('M-140 -122 Q-128 -80 -136 -34'),
        ],
        { depth: 16 },
      ),
      drawPatch('M6 -144 L50 -122 Q24 -90 6 -58 L-34 -70 Q-18 -110 6 -144Z', [
        drawGloss('M20 -124 L-10 -78', 14),
      ]),
      drawLine('M30 -132 L10 -104', BRASS, 6),
      drawStud(8, -101, 7),
      drawPanel(
        LOAFER_SOLE,
        [
          drawStitches(
            'M-194 -32 L-80 -30 C10 -12 120 -8 210 -22',
            GOLD_THREAD,
          ),
        ],
        { fill: '#4a3223', depth: 4 },
      ),
    ].join(''),
    1.08,
  );
}

/** Sandals are drawn from above, as a flat lay. */
export function drawSandals(): string {
  const sandal = [
    drawPanel(
      SANDAL_FOOTBED,
      [
        drawHighlight(118, 570, 44, 56, 0.3),
        drawSoftLine('M64 246 Q120 216 176 262', '#5c3a1a', 14, 0.25),
        drawLine(SANDAL_FOOTBED, '#8a6238', 12),
        drawRibbing(SANDAL_FOOTBED, 10, 4),
      ],
      { fill: '#d3ab7a', depth: 20 },
    ),
    drawPanel(
      'M30 282 Q116 250 208 290 L208 344 Q120 306 36 338Z',
      [
        drawHighlight(110, 290, 70, 26, 0.3),
        drawStitches('M32 289 Q116 257 208 297 M36 331 Q120 299 208 337'),
      ],
      { depth: 6, elevation: 6 },
    ),
    drawPanel(
      'M48 388 Q120 356 202 392 L190 452 Q124 418 58 448Z',
      [
        drawHighlight(116, 398, 66, 26, 0.3),
        drawStitches('M50 395 Q120 363 200 399 M58 441 Q124 411 192 445'),
      ],
      { depth: 6, elevation: 6 },
    ),
    drawBuckle(164, 304, 32, 44),
    drawBuckle(158, 408, 32, 44),
  ];

  return mirrorShapes(
    transformShapes('rotate(3 118 640) translate(-14 0)', ...sandal),
  );
}
