import { getDocumentTerms } from '../taxonomy/terms.ts';
import type { ListingBody } from './schemas.ts';

export function createSearchTerms(
  listing: Required<Omit<ListingBody, 'photoUrls'>>,
): string[] {
  return [
    `category:${listing.category}`,
    ...getDocumentTerms(
      `${listing.title} ${listing.brand ?? ''} ${listing.description}`,
    ),
  ];
}
