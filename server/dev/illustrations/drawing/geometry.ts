/** Every drawing uses a 600 x 800 canvas whose x axis is centred on 0. */
export const CANVAS = { left: -300, width: 600, height: 800 };

/** Concatenates the SVG that `draw` returns for each index below `count`. */
export function repeatShape(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

export function parseNumbers(path: string): number[] {
  return (path.match(/-?[\d.]+/g) ?? []).map(Number);
}

/**
 * Closes `rightHalf` with its reflection in x = 0.
 * `rightHalf` must start and end at x = 0 and use only absolute M, L, Q and C commands.
 */
export function buildSymmetricPath(rightHalf: string): string {
  const commands = (rightHalf.match(/[LQC]/g) ?? []).reverse();
  const points = (rightHalf.match(/-?[\d.]+ -?[\d.]+/g) ?? [])
    .map(point => parseNumbers(point))
    .map(([x = 0, y = 0]) => `${-x} ${y}`)
    .reverse()
    .slice(1);

  const leftHalf = commands.map(command => {
    const pointCount = { C: 3, Q: 2 }[command] ?? 1;
    return command + points.splice(0, pointCount).join(' ');
  });

  return `${rightHalf} ${leftHalf.join(' ')}Z`;
}

export function buildRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius} ${radius} 0 0 1`;

  return `M${x + radius} ${y} H${right - radius} ${arc} ${right} ${y + radius} V${bottom - radius} ${arc} ${right - radius} ${bottom} H${x + radius} ${arc} ${x} ${bottom - radius} V${y + radius} ${arc} ${x + radius} ${y}Z`;
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  return buildRectanglePath(
    x - radius,
    y - radius,
    radius * 2,
    radius * 2,
    radius,
  );
}

export function transformShapes(
  transform: string,
  ...shapes: string[]
): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Draws `shapes` and their reflection in x = 0. */
export function mirrorShapes(...shapes: string[]): string {
  return transformShapes('scale(-1 1)', ...shapes) + shapes.join('');
}
