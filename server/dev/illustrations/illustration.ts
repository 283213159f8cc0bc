import type { Backdrop } from './backdrops.ts';
import type { Fabric } from './drawing/fabrics.ts';
import type { ItemType } from './items/index.ts';

/** Colours are #rrggbb strings. */
export interface Illustration {
  item: ItemType;
  fabric: Fabric;
  color: string;
  /** Colour of the print, or of trims such as straps and lenses. Defaults to ivory. */
  accentColor?: string;
  /** Clothes get a hanger on `wall` and `door`. Shoes and bags are drawn to stand on `plinth`. */
  backdrop: Backdrop;
  backdropColor: string;
}

export type IllustrationView = 'front' | 'detail';
