import type { ScreenDefinition } from '../defineScreen';
import type { Item } from '../../shared/api/generatedApi';

export type ListingsParamList = {
  Sell: { draftId?: string } | undefined;
  EditListing: { itemId: string };
  /** `preview` is the list's copy of the item, painted while the detail loads. */
  ItemDetail: { itemId: string; preview?: Item };
  MyItems: undefined;
  Notifications: undefined;
};

export const LISTINGS_SCREENS: ScreenDefinition[] = [];
