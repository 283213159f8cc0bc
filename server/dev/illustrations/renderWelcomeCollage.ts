// Regenerates the Welcome screen's image. Run in server/: npx tsx dev/illustrations/renderWelcomeCollage.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BACKDROP_COLORS } from './backdrops.ts';
import { renderIllustration, type Illustration } from './renderIllustration.ts';

const OUTPUT_PATH = fileURLToPath(
  new URL('../../../assets/images/welcome-collage.jpg', import.meta.url),
);
const WIDTH = 1170;
const HEIGHT = 1500;
const BACKGROUND_COLOR = '#132559';
const TILT_DEGREES = -8;
const TILE = { width: 456, height: 608, gap: 32, radius: 60 };

interface Column {
  top: number;
  illustrations: Illustration[];
}

const COLUMNS: Column[] = [
  {
    top: -130,
    illustrations: [
      {
        item: 'wrapDress',
        fabric: 'polkaDot',
        color: '#c8372d',
        backdrop: 'wall',
        backdropColor: BACKDROP_COLORS.chalk,
      },
      {
        item: 'chelseaBoots',
        fabric: 'leather',
        color: '#9a5a2c',
        accentColor: '#3d2a1e',
        backdrop: 'plinth',
        backdropColor: BACKDROP_COLORS.sage,
      },
      {
        item: 'denimJacket',
        fabric: 'denim',
        color: '#4a74a3',
        backdrop: 'door',
        backdropColor: BACKDROP_COLORS.chalk,
      },
    ],
  },
  {
    top: -320,
    illustrations: [
      {
        item: 'heels',
        fabric: 'leather',
        color: '#1d6b4c',
        backdrop: 'plinth',
        backdropColor: BACKDROP_COLORS.blush,
      },
      {
        item: 'sundress',
        fabric: 'leaf',
        color: '#f3f1e6',
        accentColor: '#16888c',
        backdrop: 'wall',
        backdropColor: BACKDROP_COLORS.peach,
      },
      {
        item: 'leatherJacket',
        fabric: 'leather',
        color: '#a85a2c',
        accentColor: '#69391f',
        backdrop: 'door',
        backdropColor: BACKDROP_COLORS.sky,
      },
    ],
  },
  {
    top: -130,
    illustrations: [
      {
        item: 'longSleeveTop',
        fabric: 'breton',
        color: '#f6f1e7',
        accentColor: '#1f3260',
        backdrop: 'wall',
        backdropColor: BACKDROP_COLORS.sky,
      },
      {
        item: 'jumper',
        fabric: 'cable',
        color: '#dfa32f',
        backdrop: 'door',
        backdropColor: BACKDROP_COLORS.chalk,
      },
      {
        item: 'crossbodyBag',
        fabric: 'leather',
        color: '#862637',
        accentColor: '#6c1c2b',
        backdrop: 'plinth',
        backdropColor: BACKDROP_COLORS.blush,
      },
    ],
  },
];

async function renderTile(
  illustration: Illustration,
  x: number,
  y: number,
): Promise<string> {
  const image = await sharp(await renderIllustration(illustration, 'front'))
    .resize(TILE.width)
    .png()
    .toBuffer();

  return `<g transform="translate(${x} ${y})" clip-path="url(#tile)">
    <image width="${TILE.width}" height="${TILE.height}" href="data:image/png;base64,${image.toString('base64')}"/>
  </g>`;
}

const tiles = await Promise.all(
  COLUMNS.flatMap(({ top, illustrations }, columnIndex) => {
    const x =
      (WIDTH - TILE.width) / 2 + (columnIndex - 1) * (TILE.width + TILE.gap);
    return illustrations.map((illustration, rowIndex) =>
      renderTile(illustration, x, top + rowIndex * (TILE.height + TILE.gap)),
    );
  }),
);

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <clipPath id="tile"><rect width="${TILE.width}" height="${TILE.height}" rx="${TILE.radius}"/></clipPath>
  <rect width="${WIDTH}" height="${HEIGHT}" fill="${BACKGROUND_COLOR}"/>
  <g transform="rotate(${TILT_DEGREES} ${WIDTH / 2} ${HEIGHT / 2})">${tiles.join('')}</g>
</svg>`;

await sharp(Buffer.from(svg))
  .jpeg({ quality: 84, mozjpeg: true })
  .toFile(OUTPUT_PATH);
