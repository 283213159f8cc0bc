import { buildSymmetricPath, mirrorShapes } from '../drawing/geometry.ts';
import { BASE, LINING } from '../drawing/paints.ts';
import {
  drawDrape,
  drawFolds,
  drawGloss,
  drawHighlight,
  drawLine,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import { drawButtonColumn, drawSeam } from '../drawing/trims.ts';
import { drawBackNeck } from './garmentParts.ts';

const SUNDRESS_BODICE = buildSymmetricPath(
  'M0 250 C20 226 52 214 74 216 Q84 240 100 250 C98 296 82 330 76 366 Q40 374 0 374',
);
const FULL_SKIRT =
  'M-76 362 H76 C136 440 190 580 232 700 Q214 726 178 720 Q154 748 112 734 Q80 758 40 742 Q2 762 -36 744 Q-76 758 -108 734 Q-150 746 -176 718 Q-212 722 -228 694 C-188 580 -136 440 -76 362Z';
const SLIP_DRESS = buildSymmetricPath(
  'M0 268 Q40 254 66 216 Q78 250 96 268 C96 320 76 356 78 396 C82 440 106 470 110 530 C114 610 132 680 150 742 Q120 762 88 750 Q44 770 0 756',
);
const WRAP_FRONT =
  'M48 138 L122 176 C126 250 98 320 82 376 L-70 376 C-20 320 34 230 48 138Z';
const FLUTTER_SLEEVE =
  'M118 174 C158 186 184 240 206 296 Q190 318 168 312 Q150 332 128 320 L108 298 C106 250 110 210 118 174Z';
const WRAP_OVERLAP =
  'M-78 366 H76 C88 480 70 640 -36 744 Q-76 758 -108 734 Q-150 746 -176 718 Q-212 722 -228 694 C-188 580 -136 440 -78 366Z';

function drawSkirtFolds(): string {
  return drawDrape(
    { y: 362, halfWidth: 72 },
    { y: 740, halfWidth: 226 },
    8,
    1.6,
  );
}

export function drawSundress(): string {
  return [
    mirrorShapes(drawPatch('M58 144 L74 151 L75 226 L57 226Z')),
    drawPanel('M-74 226 Q0 238 74 226 V280 H-74Z', [], {
      fill: LINING,
      depth: 8,
    }),
    drawPanel(FULL_SKIRT, [drawSkirtFolds()]),
    drawPanel(
      SUNDRESS_BODICE,
      [
        mirrorShapes(
          drawHighlight(46, 268, 40, 40),
          drawSeam('M58 218 Q52 300 40 372'),
        ),
      ],
      { depth: 16 },
    ),
    drawPatch('M-78 354 Q0 366 78 354 L80 374 Q0 388 -80 374Z'),
    drawButtonColumn(0, [270, 302, 334], 4.5),
  ].join('');
}

export function drawSlipDress(): string {
  const satin = [
    drawDrape({ y: 480, halfWidth: 70 }, { y: 760, halfWidth: 146 }, 5, 1.7),
    drawFolds(
      'M-84 330 Q-10 392 84 400 M-80 390 Q0 440 100 490 M-92 450 Q-40 480 20 540',
      13,
      1.2,
    ),
    drawHighlight(-46, 290, 36, 44, 0.35),
    drawHighlight(48, 290, 30, 40, 0.22),
    drawHighlight(-56, 540, 30, 170, 0.32),
    drawGloss('M30 540 Q40 640 48 770', 26, 0.16),
    mirrorShapes(drawSeam('M0 312 Q50 322 94 296')),
  ];

  return [
    mirrorShapes(drawLine('M66 150 L66 220 M68 151 L84 256', BASE, 3.5)),
    drawPanel('M-88 254 Q0 240 88 254 V300 H-88Z', [], {
      fill: LINING,
      depth: 8,
    }),
    drawPanel(SLIP_DRESS, satin),
  ].join('');
}

export function drawWrapDress(): string {
  return [
    drawBackNeck(),
    drawPanel(FULL_SKIRT, [drawSkirtFolds()]),
    drawPanel(WRAP_OVERLAP, [drawSkirtFolds()], { depth: 10, elevation: 4 }),
    mirrorShapes(
      drawPanel(
        FLUTTER_SLEEVE,
        [
          drawFolds(
            'M124 200 Q142 270 140 350 M136 196 Q172 260 184 340',
            10,
            1.4,
          ),
        ],
        { depth: 12 },
      ),
      drawPanel(
        WRAP_FRONT,
        [
          drawHighlight(66, 250, 44, 60),
          drawFolds('M90 200 Q50 310 -20 372 M108 260 Q76 330 30 376', 8, 1.2),
        ],
        { depth: 12, elevation: 3 },
      ),
    ),
    drawPatch('M-84 360 Q0 370 84 360 L85 382 Q0 392 -85 382Z'),
    drawPatch(
      'M66 376 Q60 450 74 520 L94 508 Q78 440 74 376Z M72 376 Q104 420 120 486 L136 468 Q110 410 78 372Z',
    ),
    drawPatch(
      'M70 372 C40 330 12 356 26 378 Q44 392 70 372 C96 332 130 348 120 374 Q100 392 70 372Z',
    ),
    drawPatch('M62 362 Q72 358 80 364 L79 382 Q70 386 62 381Z'),
  ].join('');
}
