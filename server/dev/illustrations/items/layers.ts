import {
  buildSymmetricPath,
  mirrorShapes,
  repeatShape,
} from '../drawing/geometry.ts';
import { ACCENT, BASE, IVORY, LINING, SHADE } from '../drawing/paints.ts';
import {
  drawFolds,
  drawLine,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import {
  drawButtonColumn,
  drawRibbing,
  drawSeam,
  drawStitches,
  drawStud,
  drawZip,
  drawZipPull,
} from '../drawing/trims.ts';
import {
  drawBackNeck,
  drawCuff,
  drawHemBand,
  drawRibbedCuff,
  drawRibbedHem,
  drawSleeve,
  drawSleevePair,
  drawTorso,
} from './garmentParts.ts';

const CARDIGAN_FRONT =
  'M-6 340 C14 280 42 200 50 138 C80 152 116 164 142 182 C152 240 148 290 145 330 C140 420 152 520 146 596 Q80 612 -6 612Z';
const HOOD = buildSymmetricPath(
  'M0 98 C50 98 88 116 98 160 C100 200 50 232 0 240',
);
const HOOD_OPENING = buildSymmetricPath(
  'M0 126 C30 126 56 132 60 154 C58 184 24 208 0 226',
);
const KANGAROO_POCKET = buildSymmetricPath(
  'M0 452 L70 452 Q78 508 112 530 L106 582 Q50 590 0 590',
);
const FLEECE_YOKE = 'M-160 130 H160 V296 Q0 316 -160 296Z';
const FUNNEL_COLLAR =
  'M52 112 Q64 134 66 160 Q44 196 1 204 L3 164 Q36 150 52 112Z';

export function drawCardigan(): string {
  const buttonBand =
    'M44 136 L64 144 C54 210 30 286 12 344 V647 H-12 V338 C8 280 38 200 44 136Z';

  return [
    drawPanel('M-50 138 Q0 150 50 138 L30 350 H-30Z', [], { fill: LINING }),
    drawBackNeck(),
    drawRibbedHem(),
    mirrorShapes(
      drawPanel(CARDIGAN_FRONT, [
        drawFolds('M124 310 Q84 400 92 500', 14, 0.7),
      ]),
      drawPatch('M44 484 H118 V556 Q118 566 108 566 H54 Q44 566 44 556Z', [
        drawRibbing('M44 492 H118', 18),
      ]),
      drawPatch(
        buttonBand,
        [drawRibbing('M54 138 C46 210 18 286 0 342 V647', 26, 5)],
        BASE,
      ),
    ),
    drawButtonColumn(0, [356, 422, 488, 554, 620], 8.5, ACCENT),
    drawSleevePair(drawRibbedCuff(), drawSleeve()),
  ].join('');
}

export function drawHoodie(): string {
  const drawstrings =
    'M-22 218 C-30 260 -18 300 -26 346 M22 218 C26 260 34 290 28 330';

  return [
    drawRibbedHem(),
    drawTorso(),
    drawPatch(KANGAROO_POCKET, [
      mirrorShapes(drawStitches('M0 458 H63 Q72 512 105 535 L101 577 L0 584')),
    ]),
    drawSleevePair(drawRibbedCuff(), drawSleeve()),
    drawPanel(
      HOOD,
      [
        mirrorShapes(
          drawFolds('M66 124 Q98 176 30 220', 7),
          drawStitches('M0 116 C40 116 68 126 71 154 C68 190 30 216 6 234'),
        ),
      ],
      { depth: 12, elevation: 5 },
    ),
    drawPanel(HOOD_OPENING, [drawSeam('M0 126 V226')], {
      fill: LINING,
      depth: 26,
    }),
    drawLine(drawstrings, SHADE, 7, 0.25),
    drawLine(drawstrings, IVORY, 4.5),
    drawLine('M-26 346 l-1 12 M28 330 l-1 12', '#a9adb3', 5),
  ].join('');
}

export function drawFleece(): string {
  return [
    drawPanel('M-52 112 Q0 100 52 112 L40 190 H-40Z', [], { fill: LINING }),
    drawTorso([
      drawSeam(FLEECE_YOKE),
      mirrorShapes(drawLine('M104 452 L88 540', ACCENT, 6)),
    ]),
    drawHemBand([drawLine('M-140 632 Q0 660 140 632', ACCENT, 14)]),
    drawSleevePair(
      drawSleeve(),
      drawCuff([drawLine('M160 660 Q187 668 214 660', ACCENT, 14)]),
    ),
    mirrorShapes(
      drawPatch(FUNNEL_COLLAR, [drawLine('M3 164 Q36 150 52 112', ACCENT, 10)]),
    ),
    drawPatch('M-13 166 H13 V372 H-13Z', [drawZip('M0 166 V360')], ACCENT),
    drawZipPull(0, 190),
    drawPatch(
      'M42 300 H116 V368 Q116 378 106 378 H52 Q42 378 42 368Z',
      [
        drawSeam('M42 326 H116'),
        repeatShape(2, index => drawStud(60 + index * 38, 314, 4.5, IVORY)),
      ],
      ACCENT,
    ),
  ].join('');
}
