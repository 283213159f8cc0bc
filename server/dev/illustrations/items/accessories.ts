import {
  buildCirclePath,
  buildRectanglePath,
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
import { drawBuckle, drawStitches, drawStud } from '../drawing/trims.ts';

const SCARF_BACK_END =
  'M-20 250 L96 250 C110 380 140 520 156 640 L36 660 C24 520 0 380 -20 250Z';
const SCARF_FRONT_END =
  'M-90 250 L30 260 C16 400 8 560 0 700 L-128 690 C-118 540 -104 380 -90 240Z';
const SCARF_NECK = 'M-80 114 Q0 82 80 114 L84 164 Q0 132 -84 164Z';
const SCARF_LOOP =
  'M-76 112 C-96 220 96 220 76 112 C120 120 150 170 140 214 C146 250 110 290 70 304 C10 336 -90 318 -126 262 C-160 210 -136 128 -76 112Z';
const SUNGLASSES_RIM =
  'M20 372 C50 336 170 330 232 340 Q242 352 232 378 C226 460 186 496 126 496 C60 496 26 440 20 372Z';
const SUNGLASSES_LENS =
  'M42 380 C70 354 160 350 210 360 C212 440 180 476 126 476 C76 476 48 432 42 380Z';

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
    drawPanel(SCARF_NECK, [drawShape(SCARF_NECK, SHADE, 0.35)], { depth: 10 }),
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
          'M-104 130 Q-90 270 90 210 M-136 190 Q-40 330 140 200 M-60 300 Q60 310 140 230',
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
