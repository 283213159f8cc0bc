import {
  buildCirclePath,
  buildRectanglePath,
  buildSymmetricPath,
  getNoise,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import {
  ACCENT,
  BASE,
  BRASS,
  FABRIC,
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
  drawShape,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawRibbing,
  drawSeam,
  drawStitches,
  drawStud,
} from '../drawing/trims.ts';

const BEANIE_CROWN = buildSymmetricPath(
  'M0 244 C100 244 166 340 170 520 L0 530',
);
const BEANIE_BRIM = buildSymmetricPath(
  'M0 486 Q100 486 172 500 Q186 556 176 614 Q100 632 0 632',
);
const CAP_CROWN =
  'M-210 470 C-226 330 -140 250 -40 250 C60 250 124 330 128 440 C40 500 -120 510 -210 470Z';
const CAP_PEAK =
  'M-70 490 C0 470 70 450 126 424 C190 450 246 500 254 546 C190 530 140 560 80 580 C20 570 -30 530 -70 490Z';
const SCARF_BACK_END =
  'M-20 250 L96 230 C110 380 140 520 156 640 L36 660 C24 520 0 380 -20 250Z';
const SCARF_FRONT_END =
  'M-90 240 L30 260 C16 400 8 560 0 700 L-128 690 C-118 540 -104 380 -90 240Z';
const SCARF_LOOP =
  'M-70 124 C-50 190 50 190 70 124 C130 140 160 200 136 256 C90 340 -90 340 -136 256 C-160 200 -130 140 -70 124Z';
const SUNGLASSES_RIM =
  'M20 372 C50 336 170 330 232 340 Q242 352 232 378 C226 460 186 496 126 496 C60 496 26 440 20 372Z';
const SUNGLASSES_LENS =
  'M42 380 C70 354 160 350 210 360 C212 440 180 476 126 476 C76 476 48 432 42 380Z';

export function drawBeanie(): string {
  const pompom = repeatShape(260, index => {
    const radius = 52 * Math.sqrt(1 - index / 260);
    const tuft = `M${radius} 0 l14 ${getNoise(index) * 10 - 5}`;
    return transformShapes(
      `translate(0 200) rotate(${index * 137.5})`,
      drawLine(tuft, SHADE, 5.5, 0.14),
      drawLine(tuft, ACCENT, 4),
    );
  });

  return [
    drawPanel(
      BEANIE_CROWN,
      [
        drawHighlight(-50, 360, 100, 110),
        mirrorShapes(
          drawFolds('M10 246 Q50 290 60 380 M40 250 Q110 310 124 420', 11),
        ),
      ],
      { depth: 36 },
    ),
    drawPanel(
      BEANIE_BRIM,
      [
        drawRibbing('M-184 560 H184', 160, 13),
        drawHighlight(-40, 540, 140, 46),
      ],
      { fill: BASE, elevation: 3 },
    ),
    drawPatch(
      buildRectanglePath(70, 536, 54, 44, 4),
      [drawStitches(buildRectanglePath(75, 541, 44, 34, 2))],
      '#a9713f',
    ),
    drawShape(buildCirclePath(0, 200, 56), ACCENT),
    pompom,
  ].join('');
}

export function drawCap(): string {
  return transformShapes(
    'translate(-14 -10)',
    drawPanel(
      CAP_CROWN,
      [
        drawHighlight(-10, 330, 120, 80, 0.26),
        drawSeam(
          'M-40 250 C-110 300 -126 400 -112 500 M-40 250 C30 300 54 380 50 480',
        ),
        drawStitches(
          'M-46 250 C-116 300 -132 400 -118 500 M-34 250 C36 300 60 380 56 480 M-210 454 C-120 494 40 484 128 424',
        ),
        drawFolds('M-190 400 Q-170 440 -176 490 M-80 420 Q-60 460 -70 500', 8),
        drawStud(-40, 330, 4, LINING),
        drawStud(-148, 336, 4, LINING),
      ],
      { depth: 32 },
    ),
    drawPanel(
      CAP_PEAK,
      [
        drawHighlight(120, 490, 100, 44, 0.26),
        repeatShape(3, row =>
          transformShapes(
            `translate(${row * -5} ${row * -10})`,
            drawStitches(
              'M-50 494 C-14 528 26 560 80 569 C140 548 186 520 246 533',
            ),
          ),
        ),
      ],
      { depth: 12, elevation: 3 },
    ),
    drawPatch(buildRectanglePath(-56, 240, 32, 14, 7)),
  );
}

function drawFringe(x: number, y: number, slope: number): string {
  return repeatShape(16, index =>
    drawLine(
      `M${x + index * 7.8} ${y + index * slope} q${getNoise(index) * 8 - 4} 22 ${getNoise(index + 2) * 10 - 5} 44`,
      index % 3 === 0 ? ACCENT : BASE,
      3.4,
    ),
  );
}

export function drawScarf(): string {
  return [
    drawPanel('M-70 124 Q0 96 70 124 L80 220 H-80Z', [], { depth: 60 }),
    drawFringe(38, 654, -1.2),
    drawPanel(SCARF_BACK_END, [drawFolds('M40 280 Q80 500 110 800', 20, 1.3)]),
    drawFringe(-123, 686, 0.7),
    drawPanel(
      SCARF_FRONT_END,
      [
        drawFolds(
          'M-50 290 Q-70 520 -92 840 M-10 290 Q-26 440 -30 620',
          16,
          1.3,
        ),
      ],
      { depth: 16, elevation: 5 },
    ),
    drawPanel(
      SCARF_LOOP,
      [
        drawFolds(
          'M-110 150 Q0 290 110 150 M-140 200 Q-10 340 136 210 M-120 262 Q0 340 110 270',
          12,
          1.7,
        ),
      ],
      { elevation: 7 },
    ),
  ].join('');
}

export function drawSunglasses(): string {
  return transformShapes(
    'rotate(-10 0 400)',
    mirrorShapes(
      drawPanel(
        'M230 344 L-110 262 Q-150 256 -180 290 L-170 300 Q-144 276 -112 280 L220 372Z',
        [],
        { depth: 5 },
      ),
    ),
    drawPanel('M-34 364 Q0 350 34 364 L30 398 Q0 372 -30 398Z', [], {
      depth: 5,
    }),
    mirrorShapes(
      drawPanel(
        SUNGLASSES_RIM,
        [drawGloss('M44 362 C80 342 170 338 222 346', 7, 0.5)],
        { depth: 6, elevation: 2 },
      ),
      drawPanel(
        SUNGLASSES_LENS,
        [
          drawHighlight(126, 470, 100, 70, 0.3),
          drawLine('M130 340 L70 470', '#fff', 26, 0.1),
          drawLine('M162 340 L98 480', '#fff', 7, 0.1),
        ],
        { fill: ACCENT, depth: 12 },
      ),
      drawStud(222, 356, 4),
    ),
  );
}

export function drawBelt(): string {
  const backCoils = repeatShape(3, index => {
    const radiusX = 194 - index * 16;
    const radiusY = 106 - index * 14;
    return drawPanel(
      `M${-radiusX} 340 A${radiusX} ${radiusY} 0 0 1 ${radiusX} 340 v66 A${radiusX} ${radiusY} 0 0 0 ${-radiusX} 406Z`,
      [],
      { fill: ACCENT, depth: 12 },
    );
  });
  const frontCoils = repeatShape(3, index => {
    const radiusX = 162 + index * 16;
    const radiusY = 78 + index * 14;
    const buildArc = (y: number): string =>
      `M${-radiusX} ${y} A${radiusX} ${radiusY} 0 0 0 ${radiusX} ${y}`;

    return drawPanel(
      `${buildArc(340)} v66 A${radiusX} ${radiusY} 0 0 1 ${-radiusX} 406Z`,
      [
        drawHighlight(-60, 366 + radiusY, 90, 50, 0.3),
        drawStitches(buildArc(348) + buildArc(398), GOLD_THREAD),
      ],
      { fill: FABRIC, depth: 10, elevation: 2 },
    );
  });

  return transformShapes(
    'translate(0 20) scale(1.15) translate(0 -52)',
    backCoils,
    frontCoils,
    repeatShape(4, index =>
      drawStud(66 + index * 28, 472 - index * (5 + index * 2), 3.5, SHADE),
    ),
    drawPatch('M-78 434 L-58 438 V512 L-78 508Z'),
    drawBuckle(0, 479, 76, 80),
  );
}

export function drawWatch(): string {
  const hourMarks = repeatShape(60, index =>
    transformShapes(
      `rotate(${index * 6} 0 400)`,
      index % 5 === 0
        ? drawLine('M0 312 v16', '#b58a3c', 3.4)
        : drawLine('M0 312 v4', '#b58a3c', 1),
    ),
  );

  return transformShapes(
    'rotate(14 0 400)',
    drawPanel(
      'M-48 300 L-40 96 H40 L48 300 V500 L40 690 Q0 760 -40 690 L-48 500Z',
      [
        drawGloss('M-10 110 V690', 50, 0.14),
        mirrorShapes(
          drawStitches('M33 104 L41 300 V500 L33 688 L0 718', GOLD_THREAD),
        ),
        repeatShape(5, index => drawStud(0, 570 + index * 26, 3.5, SHADE)),
      ],
      { depth: 10 },
    ),
    drawPatch(buildRectanglePath(-46, 140, 92, 20, 4)),
    transformShapes('rotate(-90 0 88)', drawBuckle(0, 88, 46, 86)),
    mirrorShapes(drawShape(buildRectanglePath(46, 284, 13, 232, 6), BRASS)),
    drawShape(buildRectanglePath(104, 388, 18, 24, 4), BRASS),
    drawPanel(buildCirclePath(0, 400, 108), [], {
      fill: BRASS,
      depth: 4,
      elevation: 4,
    }),
    drawPanel(
      buildCirclePath(0, 400, 96),
      [drawHighlight(-30, 360, 80, 70, 0.3), hourMarks],
      { fill: ACCENT, depth: 8 },
    ),
    drawLine('M-44 368 L0 400 L62 356', '#a87a2c', 4.5),
    drawLine('M4 384 L-18 476', '#a87a2c', 1.4),
    drawStud(0, 400),
  );
}
