import type { Item } from '../../shared/api/generatedApi';
import { BundleDiscountsScreen } from '../../view/screens/bundleDiscounts/BundleDiscountsScreen';
import { ItemDetailScreen } from '../../view/screens/item/ItemDetailScreen';
import { MyItemsScreen } from '../../view/screens/myItems/MyItemsScreen';
import { NotificationsScreen } from '../../view/screens/notifications/NotificationsScreen';
import { EditListingScreen } from '../../view/screens/sell/EditListingScreen';
import { SellScreen } from '../../view/screens/sell/SellScreen';
import { defineScreen } from '../defineScreen';

export type ListingsParamList = {
  /** Without `draftId`, the latest draft opens. An unknown id starts a new draft. */
  Sell: { draftId?: string } | undefined;
  EditListing: { itemId: string };
  /** `preview` is the list's copy of the item, painted while the detail loads. */
  ItemDetail: { itemId: string; preview?: Item; isJustPublished?: boolean };
  /** Item detail, under the path of a shared link. */
  SharedItem: ListingsParamList['ItemDetail'];
  MyItems: undefined;
  BundleDiscounts: undefined;
  Notifications: undefined;
};

export const LISTINGS_SCREENS = [
  defineScreen('Sell', SellScreen, { isModal: true }),
  defineScreen('EditListing', EditListingScreen, { isModal: true }),
  defineScreen('ItemDetail', ItemDetailScreen, { path: 'items/:itemId' }),
  defineScreen('SharedItem', ItemDetailScreen, { path: 'share/items/:itemId' }),
  defineScreen('MyItems', MyItemsScreen, { path: 'my-items' }),
  defineScreen('BundleDiscounts', BundleDiscountsScreen),
  defineScreen('Notifications', NotificationsScreen, { path: 'notifications' }),
];
