import {
  drawBelt,
  drawScarf,
  drawSunglasses,
  drawWatch,
} from './accessories.ts';
import { drawBackpack, drawCrossbodyBag, drawTote } from './bags.ts';
import { drawChelseaBoots, drawLaceUpBoots, drawWellies } from './boots.ts';
import {
  drawJeans,
  drawPleatedSkirt,
  drawShorts,
  drawTrousers,
} from './bottoms.ts';
import { drawSlipDress, drawSundress, drawWrapDress } from './dresses.ts';
import { drawBeanie, drawCap } from './headwear.ts';
import {
  drawDenimJacket,
  drawLeatherJacket,
  drawPufferJacket,
} from './jackets.ts';
import { drawCardigan, drawFleece, drawHoodie } from './layers.ts';
import { drawHeels, drawLoafers, drawSandals, drawTrainers } from './shoes.ts';
import { drawBlazer, drawTrenchCoat } from './tailoring.ts';
import {
  drawBlouse,
  drawJumper,
  drawLongSleeveTop,
  drawShirt,
  drawTShirt,
} from './tops.ts';

interface Item {
  draw: () => string;
  /** Canvas coordinates of the centre of the `detail` view. */
  detailCenter: readonly [x: number, y: number];
  supportsHanger: boolean;
}

export const ITEMS = {
  sundress: {
    draw: drawSundress,
    detailCenter: [0, 340],
    supportsHanger: true,
  },
  slipDress: {
    draw: drawSlipDress,
    detailCenter: [0, 320],
    supportsHanger: true,
  },
  wrapDress: {
    draw: drawWrapDress,
    detailCenter: [20, 320],
    supportsHanger: true,
  },
  tShirt: { draw: drawTShirt, detailCenter: [40, 290], supportsHanger: true },
  longSleeveTop: {
    draw: drawLongSleeveTop,
    detailCenter: [40, 290],
    supportsHanger: true,
  },
  jumper: { draw: drawJumper, detailCenter: [40, 290], supportsHanger: true },
  shirt: { draw: drawShirt, detailCenter: [40, 290], supportsHanger: true },
  blouse: { draw: drawBlouse, detailCenter: [40, 290], supportsHanger: true },
  cardigan: {
    draw: drawCardigan,
    detailCenter: [40, 290],
    supportsHanger: true,
  },
  hoodie: { draw: drawHoodie, detailCenter: [40, 290], supportsHanger: true },
  fleece: { draw: drawFleece, detailCenter: [40, 290], supportsHanger: true },
  denimJacket: {
    draw: drawDenimJacket,
    detailCenter: [40, 300],
    supportsHanger: true,
  },
  leatherJacket: {
    draw: drawLeatherJacket,
    detailCenter: [40, 300],
    supportsHanger: true,
  },
  blazer: { draw: drawBlazer, detailCenter: [40, 300], supportsHanger: true },
  trenchCoat: {
    draw: drawTrenchCoat,
    detailCenter: [40, 300],
    supportsHanger: true,
  },
  pufferJacket: {
    draw: drawPufferJacket,
    detailCenter: [40, 300],
    supportsHanger: true,
  },
  jeans: { draw: drawJeans, detailCenter: [20, 230], supportsHanger: false },
  trousers: {
    draw: drawTrousers,
    detailCenter: [20, 230],
    supportsHanger: false,
  },
  shorts: { draw: drawShorts, detailCenter: [50, 340], supportsHanger: false },
  pleatedSkirt: {
    draw: drawPleatedSkirt,
    detailCenter: [30, 320],
    supportsHanger: false,
  },
  laceUpBoots: {
    draw: drawLaceUpBoots,
    detailCenter: [-40, 460],
    supportsHanger: false,
  },
  chelseaBoots: {
    draw: drawChelseaBoots,
    detailCenter: [-60, 460],
    supportsHanger: false,
  },
  trainers: {
    draw: drawTrainers,
    detailCenter: [-20, 490],
    supportsHanger: false,
  },
  heels: { draw: drawHeels, detailCenter: [-80, 480], supportsHanger: false },
  loafers: {
    draw: drawLoafers,
    detailCenter: [40, 500],
    supportsHanger: false,
  },
  wellies: {
    draw: drawWellies,
    detailCenter: [-50, 290],
    supportsHanger: false,
  },
  sandals: {
    draw: drawSandals,
    detailCenter: [110, 350],
    supportsHanger: false,
  },
  tote: { draw: drawTote, detailCenter: [80, 400], supportsHanger: false },
  crossbodyBag: {
    draw: drawCrossbodyBag,
    detailCenter: [50, 460],
    supportsHanger: false,
  },
  backpack: {
    draw: drawBackpack,
    detailCenter: [50, 400],
    supportsHanger: false,
  },
  beanie: { draw: drawBeanie, detailCenter: [50, 460], supportsHanger: false },
  cap: { draw: drawCap, detailCenter: [40, 410], supportsHanger: false },
  scarf: { draw: drawScarf, detailCenter: [0, 300], supportsHanger: false },
  sunglasses: {
    draw: drawSunglasses,
    detailCenter: [110, 380],
    supportsHanger: false,
  },
  belt: { draw: drawBelt, detailCenter: [20, 440], supportsHanger: false },
  watch: { draw: drawWatch, detailCenter: [0, 400], supportsHanger: false },
} satisfies Record<string, Item>;

export type ItemType = keyof typeof ITEMS;
