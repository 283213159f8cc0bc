import {
  buildRectanglePath,
  buildSymmetricPath,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import { ACCENT, BRASS, GOLD_THREAD, SHADE, STEEL } from '../drawing/paints.ts';
import {
  drawDrape,
  drawFolds,
  drawGloss,
  drawHighlight,
  drawPanel,
  drawPatch,
  drawSoftLine,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawButtonColumn,
  drawFelledSeam,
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
  drawPointCollar,
  drawRibbedCuff,
  drawRibbedHem,
  drawSleeve,
  drawSleevePair,
  drawTorso,
} from './garmentParts.ts';

const POCKET_FLAP = 'M38 282 H114 V304 L76 320 L38 304Z';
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
const PUFFER_BODY =
  'M0 180 L54 140 Q110 152 146 184 Q166 226 154 262 Q168 300 156 338 Q170 376 157 414 Q171 452 158 490 Q171 528 157 566 Q166 604 148 630 Q80 650 0 646Z';
const PUFFER_SLEEVE =
  'M142 180 Q196 194 204 262 Q226 294 220 336 Q240 372 231 412 Q248 450 236 488 Q250 528 234 562 Q240 604 218 630 L166 632 Q148 600 156 566 Q142 530 152 492 Q138 454 147 416 Q132 380 141 340 Q124 250 142 180Z';

export function drawDenimJacket(): string {
  const frontDetails = mirrorShapes(
    drawHighlight(76, 440, 40, 130, 0.2),
    drawFelledSeam('M14 268 H146 M58 318 L66 600 M96 318 L84 600', GOLD_THREAD),
    drawPatch('M42 290 H110 L108 362 L76 378 L44 362Z', [
      drawStitches('M47 300 L49 358 L76 372 L103 358 L105 300', GOLD_THREAD),
    ]),
    drawPatch(POCKET_FLAP, [
      drawStitches('M43 286 V301 L76 315 L109 301 V286', GOLD_THREAD),
    ]),
    drawStud(76, 303),
  );

  return [
    drawBackNeck(),
    drawTorso([frontDetails]),
    drawHemBand([
      drawStitches(
        'M-142 596 Q0 622 142 596 M-138 628 Q0 654 138 628',
        GOLD_THREAD,
      ),
    ]),
    drawPatch('M-13 186 H13 V647 H-13Z', [
      drawStitches('M-9 190 V645 M9 190 V645', GOLD_THREAD),
    ]),
    [222, 302, 382, 462, 542, 624].map(y => drawStud(0, y, 7)).join(''),
    drawSleevePair(
      drawSleeve([
        drawFelledSeam('M146 186 C136 230 136 280 139 320', GOLD_THREAD),
      ]),
      drawCuff([
        drawStitches('M162 624 Q188 631 214 624', GOLD_THREAD),
        drawStud(198, 644, 5.5),
      ]),
    ),
    drawPointCollar([
      drawStitches('M8 188 L41 220 Q57 188 61 150', GOLD_THREAD),
    ]),
  ].join('');
}

export function drawLeatherJacket(): string {
  const frontDetails = mirrorShapes(
    drawHighlight(78, 230, 60, 34, 0.3),
    drawHighlight(48, 450, 30, 140, 0.24),
    drawFolds('M36 550 Q44 590 40 630 M104 556 Q110 590 104 630', 7, 0.9),
    drawFelledSeam('M8 256 Q80 262 146 244', SHADE),
    drawSeam('M76 372 Q68 480 74 604'),
    drawPatch('M42 290 H110 V358 Q110 372 96 372 H56 Q42 372 42 358Z', [
      drawSeam('M76 316 V372'),
    ]),
    drawPatch(POCKET_FLAP, [drawGloss('M48 290 H102', 10)]),
    drawStud(76, 305, 5),
    drawZip('M112 456 L96 540', '#d8b46a'),
  );

  return [
    drawBackNeck(),
    drawRibbedHem(ACCENT),
    drawTorso([frontDetails]),
    drawZip('M0 188 V644', '#d8b46a'),
    drawSleevePair(
      drawRibbedCuff(ACCENT),
      drawSleeve([
        drawGloss('M160 214 Q180 280 188 384 M198 524 L198 556', 24, 0.22),
        drawSeam('M176 210 Q212 420 210 620'),
      ]),
    ),
    drawPointCollar([
      drawGloss('M50 152 Q46 184 36 200', 14),
      drawStitches('M8 188 L41 220 Q57 188 61 150'),
    ]),
    drawZipPull(0, 226, BRASS),
  ].join('');
}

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

function drawBaffles(left: number, right: number): string {
  const centerX = (left + right) / 2;

  return repeatShape(6, row => {
    const y = 262 + row * 76;
    const seam = `M${left} ${y + 2} Q${centerX} ${y + 14} ${right} ${y}`;
    const puckers = repeatShape(3, index => {
      const x = left + ((index + 0.5 + (row % 2) * 0.3) * (right - left)) / 3.2;
      return `M${x} ${y - 20} Q${x + 4} ${y + 6} ${x - 2} ${y + 30} `;
    });

    return (
      drawHighlight(centerX, y - 42, (right - left) * 0.55, 30, 0.3) +
      drawSoftLine(seam, SHADE, 34, 0.36) +
      drawFolds(puckers, 3.5, 0.8) +
      drawSeam(seam)
    );
  });
}

export function drawPufferJacket(): string {
  return [
    drawPanel(buildRectanglePath(-56, 104, 112, 80, 22), [], { depth: 50 }),
    mirrorShapes(
      drawPanel(
        PUFFER_BODY,
        [drawBaffles(0, 160), drawZip('M106 470 L94 550')],
        { depth: 14 },
      ),
    ),
    drawSleevePair(
      drawRibbedCuff(),
      drawPanel(PUFFER_SLEEVE, [drawBaffles(136, 244)], {
        depth: 18,
        elevation: 3,
      }),
    ),
    mirrorShapes(
      drawPanel(
        'M0 146 Q40 142 56 112 Q78 136 72 172 Q46 204 0 208Z',
        [drawHighlight(38, 166, 34, 22, 0.35)],
        { depth: 10, elevation: 4 },
      ),
    ),
    drawZip('M0 148 V644'),
    transformShapes('rotate(-6 0 170)', drawZipPull(0, 170, STEEL)),
  ].join('');
}
