// Soft edges are stacks of translucent shapes, which rasterise much faster than SVG blur filters.
import { createHash } from 'node:crypto';
import { getNoise, parseNumbers, repeatShape } from './geometry.ts';
import { FABRIC, SHADE, SHEEN } from './paints.ts';

interface PanelOptions {
  fill?: string;
  /** Width of the shading inside the outline, in canvas units. */
  depth?: number;
  /** Offset of the shadow cast on the layers below, in canvas units. */
  elevation?: number;
}

export function drawShape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(
  path: string,
  stroke: string,
  width: number,
  opacity = 1,
): string {
  return `<path d="${path}" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawSoftLine(
  path: string,
  stroke: string,
  width: number,
  opacity: number,
): string {
  const layerCount = Math.min(6, Math.ceil(width / 8) + 1);
  return repeatShape(layerCount, index =>
    drawLine(
      path,
      stroke,
      width * ((index + 1) / layerCount) ** 1.5,
      opacity / layerCount,
    ),
  );
}

/** Draws one shaded piece of material, with `details` clipped to `outline`. */
export function drawPanel(
  outline: string,
  details: string[] = [],
  { fill = FABRIC, depth = 22, elevation = 0 }: PanelOptions = {},
): string {
  const clipId = `clip-${createHash('sha1').update(outline).digest('hex').slice(0, 10)}`;
  const shadow =
    elevation > 0 ? drawSoftLine(outline, SHADE, elevation * 3, 0.3) : '';

  return `<g transform="translate(0 ${elevation})">${shadow}</g>
    <clipPath id="${clipId}"><path d="${outline}"/></clipPath>
    ${drawShape(outline, fill)}
    <g clip-path="url(#${clipId})">${details.join('')}${drawSoftLine(outline, SHADE, depth * 2, 0.22)}</g>
    ${drawLine(outline, SHADE, 0.7, 0.35)}`;
}

/** Draws a small raised piece such as a collar, cuff or pocket. */
export function drawPatch(
  outline: string,
  details: string[] = [],
  fill: string = FABRIC,
): string {
  return drawPanel(outline, details, { fill, depth: 4, elevation: 2.5 });
}

function drawFold(
  coordinates: number[],
  width: number,
  strength: number,
): string {
  const [x1 = 0, y1 = 0, controlX = 0, controlY = 0, x2 = 0, y2 = 0] =
    coordinates;
  const scale = (width * 2) / Math.hypot(x2 - x1, y2 - y1);

  const getControlPoint = (offset: number): string =>
    `${controlX + (y2 - y1) * scale * offset} ${controlY - (x2 - x1) * scale * offset}`;
  const buildCrescent = (from: number, to: number): string =>
    `M${x1} ${y1} Q${getControlPoint(from)} ${x2} ${y2} Q${getControlPoint(to)} ${x1} ${y1}Z`;

  const layerCount = width > 12 ? 6 : 3;
  return repeatShape(layerCount, index => {
    const spread = (index + 1) / layerCount;
    return (
      drawShape(
        buildCrescent(-0.2 * spread, spread),
        SHADE,
        (0.24 * strength) / layerCount,
      ) +
      drawShape(
        buildCrescent(-0.4 + 0.3 * spread, -0.4 - 0.8 * spread),
        '#fff',
        (0.13 * strength) / layerCount,
      )
    );
  });
}

/** Draws a tapered fold along each "M x y Q x y x y" subpath of `curves`. */
export function drawFolds(curves: string, width = 9, strength = 1): string {
  return curves
    .split('M')
    .slice(1)
    .map(curve => drawFold(parseNumbers(curve), width, strength))
    .join('');
}

interface Edge {
  y: number;
  halfWidth: number;
}

/** Draws `count` folds that widen from `top` to `hem`. The enclosing panel clips them. */
export function drawDrape(
  top: Edge,
  hem: Edge,
  count: number,
  strength = 1.3,
): string {
  return repeatShape(count, index => {
    const position = ((index + 0.2 + getNoise(index) * 0.5) / count) * 2 - 1;
    const startX = position * top.halfWidth;
    const startY = top.y + getNoise(index + 9) * 30 - 15;
    const hemX = position * hem.halfWidth;
    const width = (hem.halfWidth / count) * (0.7 + getNoise(index + 4) * 0.5);

    return drawFold(
      [
        startX,
        startY,
        hemX,
        hem.y - 40,
        hemX + (hemX - startX) * 0.6,
        hem.y * 2 - top.y,
      ],
      width,
      strength,
    );
  });
}

export function drawHighlight(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  opacity = 0.2,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${SHEEN}" fill-opacity="${opacity}"/>`;
}

/** Draws a specular reflection along `path`, for leather, rubber and satin. */
export function drawGloss(path: string, width = 22, opacity = 0.26): string {
  return drawSoftLine(path, '#fff', width, opacity);
}
