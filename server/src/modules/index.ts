import type { Module } from '../module.ts';
import { accountDeletionModule } from './accountDeletion/index.ts';
import { addressesModule } from './addresses/index.ts';
import { authModule } from './auth/index.ts';
import { blocksModule } from './blocks/index.ts';
import { cardsModule } from './cards/index.ts';
import { chatModule } from './chat/index.ts';
import { checkoutModule } from './checkout/index.ts';
import { claimsModule } from './claims/index.ts';
import { dataExportModule } from './dataExport/index.ts';
import { favouritesModule } from './favourites/index.ts';
import { fitModule } from './fit/index.ts';
import { followsModule } from './follows/index.ts';
import { identityModule } from './identity/index.ts';
import { itemsModule } from './items/index.ts';
import { mediaModule } from './media/index.ts';
import { moderationModule } from './moderation/index.ts';
import { notificationsModule } from './notifications/index.ts';
import { offersModule } from './offers/index.ts';
import { ordersModule } from './orders/index.ts';
import { relatedItemsModule } from './relatedItems/index.ts';
import { reviewsModule } from './reviews/index.ts';
import { savedSearchesModule } from './savedSearches/index.ts';
import { searchModule } from './search/index.ts';
import { showsModule } from './shows/index.ts';
import { usersModule } from './users/index.ts';
import { walletModule } from './wallet/index.ts';
import { withdrawalsModule } from './withdrawals/index.ts';

/** In layer order: a module imports only from its own layer and the ones before it. */
export const MODULES: Module[] = [
  mediaModule,
  usersModule,
  notificationsModule,
  authModule,
  addressesModule,
  itemsModule,
  cardsModule,
  walletModule,
  identityModule,
  blocksModule,
  searchModule,
  relatedItemsModule,
  favouritesModule,
  followsModule,
  fitModule,
  chatModule,
  withdrawalsModule,
  offersModule,
  ordersModule,
  savedSearchesModule,
  showsModule,
  checkoutModule,
  claimsModule,
  reviewsModule,
  moderationModule,
  accountDeletionModule,
  dataExportModule,
];
