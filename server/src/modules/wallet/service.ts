import type { Context } from '../../context.ts';
import {
  createPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { toPhoto } from '../media/urls.ts';
import { selectTransactionPage } from './queries.ts';
import type { WalletTransaction } from './schemas.ts';

export async function listWalletTransactions(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<WalletTransaction>> {
  const rows = await selectTransactionPage(context.pool, userId, query);

  return createPage(rows, query, ({ listingPhoto, ...fields }) => ({
    ...fields,
    photo: listingPhoto && toPhoto(context, 'listing', listingPhoto),
  }));
}
