import {
  buildSymmetricPath,
  mirrorShapes,
  transformShapes,
} from '../drawing/geometry.ts';
import { BASE, FABRIC, LINING } from '../drawing/paints.ts';
import {
  drawFolds,
  drawHighlight,
  drawPanel,
  drawPatch,
} from '../drawing/shading.ts';
import { drawLabel, drawRibbing } from '../drawing/trims.ts';

const TORSO = buildSymmetricPath(
  'M0 182 C26 182 44 166 50 138 C80 152 116 164 142 182 C152 240 148 290 145 330 C140 420 152 520 146 596 C100 610 50 612 0 612',
);
const SLEEVE =
  'M140 181 C176 194 190 250 201 320 C210 372 226 420 224 462 C234 520 228 580 214 622 L160 620 C148 584 152 530 147 480 C144 420 136 360 132 310 C129 260 132 215 140 181Z';
const CUFF = 'M161 614 Q188 622 214 615 L210 662 Q187 669 165 662Z';
const HEM_BAND = buildSymmetricPath(
  'M0 602 Q80 602 143 588 L137 634 Q80 647 0 647',
);
const BACK_NECK = buildSymmetricPath('M0 144 Q30 144 50 137 L56 200 L0 330');
const COLLAR_POINT =
  'M42 124 C40 152 20 176 1 188 Q22 204 42 228 Q62 192 66 148 Q56 134 42 124Z';
const COLLAR_BACK = buildSymmetricPath(
  'M0 121 Q24 121 42 124 L48 148 Q24 143 0 143',
);

export function drawBackNeck(): string {
  return drawPanel(BACK_NECK, [drawLabel(154)], { fill: LINING, depth: 10 });
}

export function drawTorsoFolds(strength = 1): string {
  return [
    drawHighlight(-40, 290, 110, 150, 0.15),
    drawFolds(
      'M-128 290 Q-84 400 -98 580 M124 310 Q78 430 72 596 M-40 400 Q-22 500 -44 620',
      15,
      0.65 * strength,
    ),
    drawFolds(
      'M-140 330 Q-110 318 -84 268 M140 340 Q112 330 90 290 M-10 580 Q70 570 134 524',
      11,
      0.5 * strength,
    ),
  ].join('');
}

export function drawTorso(details: string[] = []): string {
  return drawPanel(TORSO, [drawTorsoFolds(), ...details], { depth: 30 });
}

/** Draws the sleeve at positive x. */
export function drawSleeve(details: string[] = []): string {
  const folds = [
    drawHighlight(172, 330, 28, 150, 0.18),
    drawFolds('M148 230 Q172 320 160 420', 10, 0.7),
    drawFolds(
      'M136 420 Q170 414 200 376 M140 452 Q178 456 214 432 M144 474 Q176 486 206 524',
      9,
      0.6,
    ),
    drawFolds('M172 540 Q170 596 180 640 M210 550 Q206 596 192 640', 6, 0.7),
  ];
  return drawPanel(SLEEVE, [...folds, ...details], { depth: 16, elevation: 2 });
}

export function drawCuff(
  details: string[] = [],
  fill: string = FABRIC,
): string {
  return drawPatch(CUFF, details, fill);
}

/** Draws `sleeve` on both sides at different angles, so that the garment is not perfectly symmetric. */
export function drawSleevePair(...sleeve: string[]): string {
  return (
    transformShapes('scale(-1 1) rotate(-2.2 140 181)', ...sleeve) +
    sleeve.join('')
  );
}

export function drawRibbedCuff(fill: string = BASE): string {
  return drawCuff([drawRibbing('M158 640 H218', 60)], fill);
}

export function drawHemBand(details: string[], fill: string = FABRIC): string {
  return drawPatch(HEM_BAND, details, fill);
}

export function drawRibbedHem(fill: string = BASE): string {
  return drawHemBand([drawRibbing('M-150 620 H150', 70)], fill);
}

export function drawPointCollar(details: string[] = []): string {
  return (
    drawPatch(COLLAR_BACK) + mirrorShapes(drawPatch(COLLAR_POINT, details))
  );
}
