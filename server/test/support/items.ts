import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { createPhotoUrl } from './photos.ts';

export async function createListingBody(seller: Member, fields = {}) {
  return {
    title: 'Leaf print sundress',
    category: 'clothing',
    priceMinor: 1200,
    parcelSize: 'small',
    photoUrls: fields.photoUrls ?? [await createPhotoUrl(seller)],
    ...fields,
  };
}

export async function createItem(seller: Member, fields = {}) {
  return unwrapResponse(
    seller.post('/items', await createListingBody(seller, fields)),
  );
}
