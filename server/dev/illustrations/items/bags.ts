import {
  buildRectanglePath,
  buildSymmetricPath,
  mirrorShapes,
} from '../drawing/geometry.ts';
import {
  ACCENT,
  BASE,
  BRASS,
  GOLD_THREAD,
  LINING,
  SHADE,
} from '../drawing/paints.ts';
import {
  drawFolds,
  drawGloss,
  drawHighlight,
  drawLine,
  drawPanel,
  drawPatch,
  drawSoftLine,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawSeam,
  drawStitches,
  drawStud,
  drawZip,
  drawZipPull,
} from '../drawing/trims.ts';

const TOTE_BODY = buildSymmetricPath(
  'M0 330 Q110 330 204 316 C200 420 186 520 176 604 Q172 630 144 632 Q70 638 0 638',
);
const SADDLE_BODY = buildSymmetricPath(
  'M0 362 L140 362 Q166 364 170 400 C186 540 140 636 0 636',
);
const SADDLE_FLAP = buildSymmetricPath(
  'M0 354 L140 354 Q170 356 173 394 C178 490 120 548 0 550',
);
const BACKPACK_BODY = buildSymmetricPath(
  'M0 184 C90 184 146 220 156 320 C164 420 174 520 168 596 Q164 632 124 634 Q60 640 0 640',
);
const BACKPACK_FLAP = buildSymmetricPath(
  'M0 178 C90 178 146 210 154 300 Q156 362 100 368 Q50 374 0 374',
);

function drawContactShadow(halfWidth: number): string {
  return drawSoftLine(
    `M${-halfWidth} 632 H${halfWidth + 16}`,
    '#21160f',
    32,
    0.35,
  );
}

function drawStrap(path: string, width: number, paint: string): string {
  return (
    drawLine(path, SHADE, width + 2, 0.6) +
    drawLine(path, paint, width) +
    drawGloss(path, width * 0.6, 0.14) +
    drawStitches(path, GOLD_THREAD)
  );
}

export function drawTote(): string {
  const details = [
    drawHighlight(-60, 430, 140, 130, 0.24),
    drawFolds(
      'M-176 350 Q-140 480 -156 620 M170 350 Q132 490 148 620 M-20 480 Q10 560 -4 650',
      16,
      0.7,
    ),
    drawStitches('M-202 332 Q0 360 202 332'),
    drawPatch(
      'M-190 580 Q0 600 190 580 V650 H-190Z',
      [drawStitches('M-190 588 Q0 608 190 588', GOLD_THREAD)],
      ACCENT,
    ),
  ];

  return [
    drawContactShadow(150),
    drawStrap('M-70 320 C-76 110 96 110 90 320', 13, ACCENT),
    drawPanel('M-204 316 Q0 288 204 316 L190 350 H-190Z', [], { fill: LINING }),
    drawPanel(TOTE_BODY, details, { depth: 26 }),
    drawStrap('M-86 370 C-100 110 100 110 86 370', 15, ACCENT),
    mirrorShapes(
      drawPatch('M72 356 H100 V402 L86 416 L72 402Z', [], ACCENT),
      drawStud(86, 372, 4.5),
      drawStud(86, 394, 4.5),
    ),
  ].join('');
}

export function drawCrossbodyBag(): string {
  return [
    drawContactShadow(80),
    drawStrap(
      'M-166 376 C-190 220 -100 104 0 104 C100 104 190 220 166 376',
      14,
      BASE,
    ),
    drawBuckle(166, 268, 24, 30),
    mirrorShapes(drawLine(buildRectanglePath(156, 350, 26, 32, 12), BRASS, 5)),
    drawPanel(SADDLE_BODY, [
      drawStitches(
        'M-162 420 C-172 544 -126 626 0 626 C126 626 172 544 162 420',
        GOLD_THREAD,
      ),
      drawHighlight(-50, 586, 90, 26),
    ]),
    drawPanel(
      SADDLE_FLAP,
      [
        drawHighlight(-56, 420, 120, 70, 0.3),
        drawGloss('M-136 372 H136', 16),
        drawStitches(
          'M-163 380 C-172 484 -116 538 0 540 C116 538 172 484 163 380',
          GOLD_THREAD,
        ),
      ],
      { depth: 14, elevation: 6 },
    ),
    drawPatch(
      'M-19 470 H19 V580 L0 598 L-19 580Z',
      [drawStitches('M-14 474 V578 L0 591 L14 578 V474', GOLD_THREAD)],
      ACCENT,
    ),
    drawLine(buildRectanglePath(-27, 510, 54, 42, 12), BRASS, 7),
    drawStud(0, 488),
    drawStud(0, 570, 4),
  ].join('');
}

export function drawBackpack(): string {
  return [
    drawContactShadow(140),
    drawStrap('M-36 190 C-40 106 40 106 36 190', 13, ACCENT),
    mirrorShapes(
      drawStrap('M110 240 C210 300 226 480 164 590', 22, ACCENT),
      drawPanel(
        buildRectanglePath(140, 460, 52, 150, 20),
        [drawSeam('M140 484 H192')],
        { depth: 12 },
      ),
    ),
    drawPanel(
      BACKPACK_BODY,
      [
        drawFolds('M-140 370 Q-120 480 -140 600 M136 370 Q118 480 136 600', 12),
        drawPatch('M-180 590 Q0 608 180 590 V650 H-180Z', [], ACCENT),
      ],
      { depth: 30 },
    ),
    drawPanel(
      buildRectanglePath(-108, 446, 216, 138, 22),
      [
        drawHighlight(-20, 520, 100, 50),
        drawZip('M-96 476 H96', '#d8b46a'),
        drawFolds('M-90 540 Q0 572 90 544', 8, 0.7),
      ],
      { depth: 14, elevation: 4 },
    ),
    drawZipPull(-66, 476, BRASS),
    drawPanel(
      BACKPACK_FLAP,
      [
        drawHighlight(-40, 250, 110, 60, 0.25),
        drawStitches(
          'M-146 290 Q-150 354 -98 360 Q0 372 98 360 Q150 354 146 290',
        ),
      ],
      { elevation: 6 },
    ),
    mirrorShapes(
      drawPatch(
        'M58 280 H82 V424 L70 436 L58 424Z',
        [drawStud(70, 294, 4), drawStud(70, 414, 2.5, SHADE)],
        ACCENT,
      ),
      drawBuckle(70, 380, 32, 28),
    ),
  ].join('');
}
