import { ACCESSORIES } from './accessories.ts';
import { BAGS } from './bags.ts';
import { BOTTOMS } from './bottoms.ts';
import type { DemoListing } from './demoListing.ts';
import { DRESSES } from './dresses.ts';
import { KNITWEAR } from './knitwear.ts';
import { OUTERWEAR } from './outerwear.ts';
import { SHOES } from './shoes.ts';
import { TOPS } from './tops.ts';

export type { DemoListing };

/** Spreads each group evenly over the result, keeping the order within a group. */
function interleaveGroups(groups: DemoListing[][]): DemoListing[] {
  return groups
    .flatMap((group, groupIndex) =>
      group.map((listing, index) => ({
        listing,
        position: (index + groupIndex / groups.length) / group.length,
      })),
    )
    .sort((first, second) => first.position - second.position)
    .map(({ listing }) => listing);
}

/** The demo listings in feed order, newest first. */
export const DEMO_LISTINGS: DemoListing[] = interleaveGroups([
  DRESSES,
  OUTERWEAR,
  SHOES,
  KNITWEAR,
  BAGS,
  TOPS,
  BOTTOMS,
  ACCESSORIES,
]);
