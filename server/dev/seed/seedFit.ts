import type { FitProfile } from '../../src/modules/fit/schemas.ts';
import type { Item, Measurements } from '../../src/modules/items/schemas.ts';
import { getItemTypeLineage } from '../../src/modules/taxonomy/vocabulary.ts';
import { unwrapResponse } from '../apiClient.ts';
import type { SeedContext } from './seedContext.ts';

const BUYER_PROFILE: FitProfile = {
  sizePreferences: { clothing: ['M', '10', '12', 'W30'], shoes: ['5', '6'] },
  referenceMeasurements: {
    top: { pitToPitMm: 480, lengthMm: 620 },
    trousers: { waistMm: 380, insideLegMm: 760 },
  },
};

/** Differences from the buyer's garments, so that about half of the items fit. */
const DIFFERENCES_MM = [20, -10, 50, 0, -35, 15, 70];

function createMeasurements(item: Item, differenceMm: number): Measurements {
  const lineage = getItemTypeLineage(item.itemType ?? '');
  const waistMm = 380 + differenceMm;
  const pitToPitMm = 480 + differenceMm;

  if (lineage.includes('trousers') || lineage.includes('jeans')) {
    return { waistMm, insideLegMm: 770 };
  }

  if (lineage.includes('skirt') || lineage.includes('shorts')) {
    return { waistMm };
  }

  const isLong = lineage.includes('dress') || lineage.includes('coat');
  return { pitToPitMm, lengthMm: (isLong ? 980 : 610) + 2 * differenceMm };
}

/** Run it before any item is sold, since a purchase prevents edits. */
export async function seedFit({ members, items }: SeedContext): Promise<void> {
  await unwrapResponse(members.jo_22.put('/me/fit-profile', BUYER_PROFILE));

  const garments = items.filter(item => item.category === 'clothing');

  for (const [index, item] of garments.entries()) {
    const seller = Object.values(members).find(
      ({ id }) => id === item.sellerId,
    );
    // The index after the last difference leaves an item unmeasured.
    const differenceMm = DIFFERENCES_MM[index % (DIFFERENCES_MM.length + 1)];

    if (seller && differenceMm !== undefined) {
      const measurements = createMeasurements(item, differenceMm);
      await unwrapResponse(seller.patch(`/items/${item.id}`, { measurements }));
    }
  }
}
