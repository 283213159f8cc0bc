import { buildSymmetricPath, mirrorShapes } from '../drawing/geometry.ts';
import { BASE } from '../drawing/paints.ts';
import {
  drawDrape,
  drawFolds,
  drawHighlight,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import {
  drawButton,
  drawButtonColumn,
  drawRibbing,
  drawSeam,
  drawStitches,
} from '../drawing/trims.ts';
import {
  drawBackNeck,
  drawCuff,
  drawPointCollar,
  drawRibbedCuff,
  drawRibbedHem,
  drawSleeve,
  drawSleevePair,
  drawTorso,
  drawTorsoFolds,
} from './garmentParts.ts';

const CREW_NECK = buildSymmetricPath(
  'M0 178 C24 178 42 162 46 135 L62 142 C58 178 32 196 0 196',
);
const T_SHIRT_BODY = buildSymmetricPath(
  'M0 182 C26 182 44 166 50 138 C80 152 116 164 146 182 C156 240 150 300 146 340 C138 440 150 560 156 650 C110 668 60 656 0 664',
);
const SHORT_SLEEVE =
  'M144 181 C186 198 216 262 244 322 Q206 354 160 362 L142 322 C134 270 136 220 144 181Z';
const SHIRT_BODY = buildSymmetricPath(
  'M0 186 L48 138 C80 152 116 164 142 182 C152 240 148 290 145 330 C138 420 148 520 150 616 C116 624 104 690 0 692',
);
const BLOUSE_BODY = buildSymmetricPath(
  'M0 258 C22 226 44 186 52 140 L128 178 C142 240 134 300 130 340 C126 440 156 540 170 626 Q142 648 112 640 Q84 660 54 648 Q26 660 0 654',
);
const PUFF_SLEEVE =
  'M122 174 C170 150 214 210 226 280 C234 326 222 356 206 372 L146 382 C120 330 116 240 122 174Z';

function drawCrewNeck(): string {
  return drawPatch(
    CREW_NECK,
    [drawRibbing('M-55 136 C-48 204 48 204 55 136', 24, 4.5)],
    BASE,
  );
}

export function drawTShirt(): string {
  return [
    drawBackNeck(),
    drawPanel(
      T_SHIRT_BODY,
      [
        drawTorsoFolds(),
        drawStitches(
          'M-156 636 C-110 654 -60 642 0 650 C60 642 110 654 156 636',
        ),
      ],
      { depth: 28 },
    ),
    drawSleevePair(
      drawPanel(
        SHORT_SLEEVE,
        [
          drawFolds('M150 230 Q176 290 180 370 M168 220 Q200 280 216 350'),
          drawStitches('M240 310 Q204 340 154 349'),
        ],
        { depth: 14, elevation: 1.5 },
      ),
    ),
    drawCrewNeck(),
  ].join('');
}

export function drawLongSleeveTop(): string {
  return [
    drawBackNeck(),
    drawTorso([drawStitches('M-146 584 Q0 614 146 584')]),
    drawSleevePair(drawSleeve([drawStitches('M156 608 L218 610')])),
    drawCrewNeck(),
  ].join('');
}

export function drawJumper(): string {
  return [
    drawBackNeck(),
    drawRibbedHem(),
    drawTorso(),
    drawSleevePair(drawRibbedCuff(), drawSleeve()),
    drawCrewNeck(),
  ].join('');
}

export function drawShirt(): string {
  return [
    drawBackNeck(),
    drawPanel(
      SHIRT_BODY,
      [
        drawTorsoFolds(1.2),
        drawStitches(
          'M-150 608 C-112 616 -104 682 0 684 C104 682 112 616 150 608',
        ),
        mirrorShapes(drawSeam('M56 182 L140 204')),
      ],
      { depth: 28 },
    ),
    drawPatch('M-11 186 H11 V692 H-11Z'),
    drawPatch('M44 282 H110 V350 L77 364 L44 350Z', [
      drawStitches('M44 295 H110'),
    ]),
    drawButtonColumn(0, [214, 286, 358, 430, 502, 574, 646], 5),
    drawSleevePair(drawSleeve(), drawCuff([drawButton(198, 642, 4.5)])),
    drawPointCollar([drawStitches('M8 188 L41 220 Q57 188 61 150')]),
  ].join('');
}

export function drawBlouse(): string {
  const gathers = drawFolds(
    'M130 176 Q150 240 146 330 M142 170 Q184 230 180 320 M160 300 Q172 340 168 384 M206 280 Q208 330 192 378',
    8,
    1.3,
  );

  return [
    drawBackNeck(),
    drawPanel(BLOUSE_BODY, [
      drawHighlight(-30, 300, 110, 120),
      drawDrape({ y: 340, halfWidth: 110 }, { y: 650, halfWidth: 165 }, 6, 1),
      drawSeam('M7 256 V656'),
    ]),
    mirrorShapes(
      drawPatch(
        'M52 138 L74 148 Q84 170 68 186 Q72 210 48 220 Q44 248 20 250 L0 262 C22 226 44 186 52 138Z',
      ),
    ),
    drawButtonColumn(0, [280, 336, 392, 448, 504, 560], 5),
    drawSleevePair(
      drawPanel(PUFF_SLEEVE, [drawHighlight(176, 240, 40, 70), gathers], {
        depth: 16,
        elevation: 2,
      }),
      drawPatch('M144 376 Q178 378 208 366 L210 384 Q180 398 148 394Z'),
    ),
  ].join('');
}
