import {
  buildCirclePath,
  buildRectanglePath,
  buildSymmetricPath,
  getNoise,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import { ACCENT, BASE, LINING, SHADE } from '../drawing/paints.ts';
import {
  drawFolds,
  drawHighlight,
  drawLine,
  drawPanel,
  drawPatch,
  drawShape,
} from '../drawing/shading.ts';
import {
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
