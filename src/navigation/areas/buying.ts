import { AddressesScreen } from '../../view/screens/addresses/AddressesScreen';
import { CheckoutScreen } from '../../view/screens/checkout/CheckoutScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type BuyingParamList = {
  Checkout: { itemIds: string[] };
  Addresses: undefined;
  Orders: { role?: 'buyer' | 'seller' } | undefined;
  OrderDetail: { orderId: string };
  Claim: { orderId: string };
};

export const BUYING_SCREENS: ScreenDefinition[] = [
  defineScreen('Checkout', CheckoutScreen),
  defineScreen('Addresses', AddressesScreen, { path: 'addresses' }),
];
