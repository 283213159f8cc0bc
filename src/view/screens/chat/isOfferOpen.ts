import type { Offer } from '../../../shared/api/generatedApi';

export function isOfferOpen({ status }: Offer): boolean {
  return status === 'pending' || status === 'accepted';
}
