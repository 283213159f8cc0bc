import {
  buildRectanglePath,
  mirrorShapes,
  repeatShape,
  transformShapes,
} from '../drawing/geometry.ts';
import { ACCENT, BRASS, GOLD_THREAD, SHADE, STEEL } from '../drawing/paints.ts';
import {
  drawFolds,
  drawGloss,
  drawHighlight,
  drawPanel,
  drawPatch,
  drawSoftLine,
} from '../drawing/shading.ts';
import {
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
