import { buildSymmetricPath, mirrorShapes } from '../drawing/geometry.ts';
import { ACCENT, BRASS, SHADE } from '../drawing/paints.ts';
import {
  drawDrape,
  drawFolds,
  drawHighlight,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawButtonColumn,
  drawFelledSeam,
  drawSeam,
  drawStitches,
  drawStud,
} from '../drawing/trims.ts';
import {
  drawBackNeck,
  drawCuff,
  drawSleeve,
  drawSleevePair,
} from './garmentParts.ts';

const BLAZER_FRONT =
  'M-8 420 L46 136 C80 152 116 162 144 180 C152 250 146 300 140 340 C122 430 140 540 154 660 Q100 684 50 682 C10 676 -8 600 -8 520Z';
const LAPEL =
  'M44 128 L64 142 L88 204 L66 216 L98 232 C80 300 36 370 -6 424 C14 330 40 220 44 128Z';
const BACK_COLLAR = 'M-44 128 Q0 118 44 128 L43 148 Q0 140 -43 148Z';
const TRENCH_BODY = buildSymmetricPath(
  'M0 250 L46 136 C80 152 116 164 142 182 C148 270 124 360 108 420 C136 520 164 640 176 744 Q130 762 90 754 Q44 768 0 760',
);
const TRENCH_LAPEL =
  'M36 190 L106 222 C80 270 30 310 -26 338 C-4 290 22 240 36 190Z';
const TRENCH_COLLAR = 'M44 124 L66 140 L96 198 L62 206 L34 192Z';

export function drawBlazer(): string {
  return [
    drawPanel('M-46 134 H46 L60 640 H-60Z', [drawSeam('M0 170 V420')], {
      fill: ACCENT,
      depth: 40,
    }),
    drawPatch(BACK_COLLAR),
    mirrorShapes(
      drawPanel(
        BLAZER_FRONT,
        [
          drawHighlight(90, 300, 50, 120, 0.14),
          drawFolds(
            'M14 450 Q80 440 134 390 M100 560 Q110 620 104 690',
            10,
            0.7,
          ),
          drawSeam('M84 350 Q78 440 84 520'),
        ],
        { depth: 18, elevation: 2 },
      ),
      drawPatch('M54 524 L128 516 L132 546 L62 554 Q55 554 54 546Z'),
      drawPanel(
        LAPEL,
        [drawHighlight(56, 260, 30, 90), drawSeam('M66 216 L38 204')],
        { depth: 5, elevation: 4 },
      ),
    ),
    drawPatch('M78 312 L124 304 L125 316 L79 324Z'),
    drawButtonColumn(6, [440, 504], 8.5, BRASS),
    drawSleevePair(
      drawCuff(),
      drawSleeve([drawButtonColumn(206, [574, 588, 602], 4, BRASS)]),
    ),
  ].join('');
}

export function drawTrenchCoat(): string {
  const folds = [
    drawHighlight(-30, 300, 110, 120),
    drawDrape({ y: 430, halfWidth: 90 }, { y: 760, halfWidth: 170 }, 6, 0.9),
    mirrorShapes(
      drawFolds('M100 320 Q74 370 72 420 M40 360 Q34 390 38 420', 7),
    ),
  ];

  return [
    drawBackNeck(),
    drawPanel(TRENCH_BODY, [
      ...folds,
      drawFelledSeam('M-58 320 L-66 764', SHADE),
    ]),
    drawPatch('M-60 190 L-138 190 L-130 300 Q-90 306 -56 290Z'),
    drawPatch(BACK_COLLAR),
    mirrorShapes(
      drawPatch('M92 490 L106 486 L126 570 L112 574Z'),
      drawPatch(TRENCH_LAPEL, [
        drawStitches('M42 198 L97 225 C74 266 30 302 -14 326'),
      ]),
      drawPatch(TRENCH_COLLAR),
      drawButtonColumn(40, [332, 378, 478, 540], 8, ACCENT),
    ),
    drawSleevePair(
      drawSleeve(),
      drawPatch('M152 574 L226 576 L222 594 L154 592Z', [
        drawStud(204, 585, 5, ACCENT),
      ]),
      drawPatch('M78 148 L142 176 L137 189 L74 161Z', [
        drawStud(88, 160, 4, ACCENT),
      ]),
    ),
    drawPatch('M14 424 L36 420 Q60 500 52 590 L38 604 L26 586 Q32 500 14 424Z'),
    drawPatch('M-112 406 Q0 416 112 406 L113 434 Q0 446 -113 434Z', [
      drawStitches('M-112 412 Q0 422 112 412 M-112 429 Q0 440 112 429'),
    ]),
    drawBuckle(0, 426, 34, 36),
  ].join('');
}
