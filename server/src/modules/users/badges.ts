import type { UserRow } from './queries.ts';
import type { Badge } from './schemas.ts';

export function getBadges(user: UserRow): Badge[] {
  const badges: Badge[] = [];

  if (user.verified) {
    badges.push('verified');
  }

  if (user.saleCount >= 5 && user.fastShipmentCount / user.saleCount >= 0.9) {
    badges.push('fast_shipper');
  }

  if (user.ratingCount >= 10 && user.ratingSum / user.ratingCount >= 4.8) {
    badges.push('top_rated');
  }

  return badges;
}
