import type { ScreenDefinition } from '../defineScreen';

export type BuyingParamList = {
  Checkout: { itemIds: string[] };
  Addresses: undefined;
  Orders: { role?: 'buyer' | 'seller' } | undefined;
  OrderDetail: { orderId: string };
  Claim: { orderId: string };
};

export const BUYING_SCREENS: ScreenDefinition[] = [];
