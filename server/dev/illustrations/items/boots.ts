// Boots are drawn in profile, with the toe at positive x and the sole on y = 0.
import { repeatShape } from '../drawing/geometry.ts';
import {
  ACCENT,
  BASE,
  GOLD_THREAD,
  LINING,
  SHADE,
  STEEL,
} from '../drawing/paints.ts';
import {
  drawFolds,
  drawGloss,
  drawHighlight,
  drawLine,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import {
  drawBuckle,
  drawRibbing,
  drawSeam,
  drawStitches,
  drawStud,
} from '../drawing/trims.ts';
import { drawPair } from './shoePair.ts';

const BOOT_UPPER =
  'M-176 -52 C-194 -110 -160 -170 -162 -220 L-168 -326 Q-100 -312 -28 -334 C-28 -270 -26 -220 0 -186 C34 -142 90 -120 140 -110 C186 -102 204 -76 200 -36 C120 -18 20 -24 -70 -50Z';
const BOOT_SOLE =
  'M-182 -60 L-70 -56 C10 -34 120 -26 206 -44 Q214 -16 194 -8 C120 6 30 2 -20 -14 L-74 -28 L-78 0 H-176Z';
const WELLY_UPPER =
  'M-170 -46 C-186 -110 -154 -160 -160 -220 C-166 -310 -186 -400 -180 -500 Q-90 -486 -2 -508 C-6 -400 -24 -290 -16 -216 C-8 -160 70 -126 136 -112 C186 -102 202 -76 198 -36 C120 -18 20 -24 -70 -46Z';

function drawBootSole(): string {
  return drawPanel(
    BOOT_SOLE,
    [
      drawLine(
        repeatShape(16, index => `M${index * 24 - 164} 4 v-14`),
        '#000',
        6,
        0.5,
      ),
      drawGloss('M-180 -44 L-72 -42 C10 -20 120 -12 206 -30', 6, 0.2),
      drawStitches('M-178 -53 L-70 -49 C10 -27 120 -19 204 -37', GOLD_THREAD),
    ],
    { fill: '#2e2622', depth: 6 },
  );
}

function drawBootUpper(details: string[]): string {
  const leather = [
    drawHighlight(-90, -170, 70, 130, 0.2),
    drawHighlight(136, -84, 60, 22, 0.5),
    drawGloss('M-44 -300 C-44 -220 -20 -170 50 -124', 22, 0.22),
    drawFolds(
      'M54 -138 Q62 -110 48 -80 M80 -126 Q88 -104 78 -82 M-164 -200 Q-140 -186 -116 -194',
      5,
      1.4,
    ),
    drawSeam('M-168 -160 Q-100 -140 -92 -52'),
  ];

  return [
    drawPatch('M-166 -316 L-172 -362 Q-160 -372 -148 -362 L-144 -316Z'),
    drawPanel('M-168 -326 Q-100 -352 -28 -334 L-40 -300 H-160Z', [], {
      fill: LINING,
      depth: 10,
    }),
    drawPanel(BOOT_UPPER, [...leather, ...details]),
  ].join('');
}

export function drawLaceUpBoots(): string {
  const eyelets: [number, number][] = [
    [-52, -306],
    [-52, -274],
    [-49, -242],
    [-41, -210],
    [-26, -180],
    [-4, -154],
    [22, -134],
  ];
  const lacing = eyelets.map(([x, y], index) => {
    const lace = `M${x} ${y} l${27 - index} ${-6 - index * 2.6} M${x} ${y} l${27 + index} ${16 - index * 4}`;
    return (
      drawStud(x, y, 5.5, STEEL) +
      drawLine(lace, SHADE, 6.5) +
      drawLine(lace, ACCENT, 4)
    );
  });
  const quarterSeam =
    drawSeam('M44 -142 Q40 -90 -20 -40') +
    drawStitches(
      'M-72 -318 C-74 -220 -56 -150 28 -108 M37 -136 Q32 -90 -26 -46',
      '#9a938a',
    );

  return drawPair(
    drawBootUpper([quarterSeam]) + lacing.join('') + drawBootSole(),
    1.04,
  );
}

export function drawChelseaBoots(): string {
  const gusset = drawPanel(
    'M-134 -322 L-62 -326 L-70 -200 Q-96 -160 -122 -200Z',
    [drawRibbing('M-140 -250 H-56', 170, 5)],
    { fill: ACCENT, depth: 8 },
  );

  return drawPair(
    drawBootUpper([
      gusset,
      drawStitches(
        'M-141 -320 L-128 -196 Q-96 -148 -64 -196 L-55 -324',
        '#9a938a',
      ),
      drawSeam('M-96 -178 Q-80 -110 -50 -44'),
    ]) + drawBootSole(),
    1.04,
  );
}

export function drawWellies(): string {
  const rubber = [
    drawGloss('M-44 -470 C-50 -380 -60 -290 -50 -210', 34),
    drawHighlight(130, -86, 60, 20, 0.45),
    drawSeam(
      'M-182 -478 Q-90 -464 -2 -486 M-166 -170 Q-100 -150 -84 -46 M84 -126 Q60 -80 70 -26 M-176 -70 L-70 -66 C20 -44 120 -38 200 -56',
    ),
  ];

  return drawPair(
    [
      drawPanel('M-180 -500 Q-90 -528 -2 -508 L-20 -470 H-170Z', [], {
        fill: LINING,
      }),
      drawPanel(WELLY_UPPER, rubber, { depth: 28 }),
      drawPatch(
        'M-178 -448 L-90 -442 Q-78 -432 -90 -422 L-176 -428Z',
        [],
        BASE,
      ),
      drawBuckle(-128, -435, 24, 28),
      drawBootSole(),
    ].join(''),
    0.92,
  );
}
