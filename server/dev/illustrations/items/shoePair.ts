import { transformShapes } from '../drawing/geometry.ts';
import { drawSoftLine } from '../drawing/shading.ts';

/** Draws `shoe` twice, one behind the other, standing on the plinth. */
export function drawPair(shoe: string, scale = 1): string {
  const contactShadow = drawSoftLine('M-160 0 H180', '#21160f', 24, 0.3);

  return (
    transformShapes(
      `translate(22 578) scale(${scale * 0.94})`,
      contactShadow,
      shoe,
    ) +
    transformShapes(`translate(-14 636) scale(${scale})`, contactShadow, shoe)
  );
}
