import sharp from 'sharp';
import { drawBackdrop, drawHanger } from './backdrops.ts';
import { defineFabric } from './drawing/fabrics.ts';
import { CANVAS } from './drawing/geometry.ts';
import { definePaints, getShadeColor, IVORY } from './drawing/paints.ts';
import type { Illustration, IllustrationView } from './illustration.ts';
import { ITEMS } from './items/index.ts';

export type { Illustration, IllustrationView };

const IMAGE_WIDTH = 900;
const SHADOW_WIDTH = 75;
const DETAIL_ZOOM = 2;
const FULL_VIEW_BOX = `${CANVAS.left} 0 ${CANVAS.width} ${CANVAS.height}`;

function createSvg(content: string, viewBox: string, width: number): Buffer {
  const height = (width * CANVAS.height) / CANVAS.width;

  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`,
  );
}

function getDetailViewBox([x, y]: readonly [number, number]): string {
  const width = CANVAS.width / DETAIL_ZOOM;
  const height = CANVAS.height / DETAIL_ZOOM;
  return `${x - width / 2} ${y - height / 2} ${width} ${height}`;
}

function drawItem({ item, color, backdrop }: Illustration): string {
  const { draw, supportsHanger } = ITEMS[item];
  const hasHanger =
    supportsHanger && (backdrop === 'wall' || backdrop === 'door');

  return `<g color="${getShadeColor(color)}">${hasHanger ? drawHanger() : ''}${draw()}</g>`;
}

/** Blurs a thumbnail of `itemSvg`, which is much faster than an SVG filter at full size. */
async function renderShadow(itemSvg: string): Promise<string> {
  const silhouette = await sharp(
    createSvg(itemSvg, FULL_VIEW_BOX, SHADOW_WIDTH),
  )
    .linear([0, 0, 0, 0.36], [40, 26, 24, 0])
    .blur(1.3)
    .png()
    .toBuffer();

  return `<image x="${CANVAS.left + 10}" y="11" width="${CANVAS.width}" height="${CANVAS.height}"
    image-rendering="optimizeQuality" href="data:image/png;base64,${silhouette.toString('base64')}"/>`;
}

/** Renders a 900 x 1200 JPEG. The `detail` view is a close crop for a second listing photo. */
export async function renderIllustration(
  illustration: Illustration,
  view: IllustrationView,
): Promise<Buffer> {
  const {
    item,
    fabric,
    color,
    accentColor = IVORY,
    backdrop,
    backdropColor,
  } = illustration;
  const paints = definePaints(color, accentColor);
  const itemSvg = drawItem(illustration);

  const scene = [
    `<defs>${paints}${defineFabric(fabric, color, accentColor)}</defs>`,
    drawBackdrop(backdrop, backdropColor),
    await renderShadow(
      `<defs>${paints}${defineFabric('smooth', color, accentColor)}</defs>${itemSvg}`,
    ),
    itemSvg,
  ].join('');
  const viewBox =
    view === 'front'
      ? FULL_VIEW_BOX
      : getDetailViewBox(ITEMS[item].detailCenter);

  return sharp(createSvg(scene, viewBox, IMAGE_WIDTH))
    .jpeg({ quality: 88 })
    .toBuffer();
}
