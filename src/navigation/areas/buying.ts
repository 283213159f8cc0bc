import { AddressesScreen } from '../../view/screens/addresses/AddressesScreen';
import { CheckoutScreen } from '../../view/screens/checkout/CheckoutScreen';
import { ClaimResponseScreen } from '../../view/screens/claim/ClaimResponseScreen';
import { ClaimScreen } from '../../view/screens/claim/ClaimScreen';
import { ReportProblemScreen } from '../../view/screens/claim/ReportProblemScreen';
import { LabelScreen } from '../../view/screens/label/LabelScreen';
import { OrderDetailScreen } from '../../view/screens/orderDetail/OrderDetailScreen';
import {
  OrdersScreen,
  type OrdersTab,
} from '../../view/screens/orders/OrdersScreen';
import { LeaveReviewScreen } from '../../view/screens/review/LeaveReviewScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type BuyingParamList = {
  Checkout: { itemIds: string[] };
  Addresses: undefined;
  Orders: { tab?: OrdersTab } | undefined;
  OrderDetail: { orderId: string };
  Label: { orderId: string };
  ReportProblem: { orderId: string };
  Claim: { orderId: string };
  ClaimResponse: { orderId: string };
  LeaveReview: { orderId: string };
};

export const BUYING_SCREENS: ScreenDefinition[] = [
  defineScreen('Checkout', CheckoutScreen),
  defineScreen('Addresses', AddressesScreen, { path: 'addresses' }),
  defineScreen('Orders', OrdersScreen, { path: 'orders' }),
  defineScreen('OrderDetail', OrderDetailScreen, { path: 'orders/:orderId' }),
  defineScreen('Label', LabelScreen),
  defineScreen('ReportProblem', ReportProblemScreen),
  defineScreen('Claim', ClaimScreen, { path: 'orders/:orderId/claim' }),
  defineScreen('ClaimResponse', ClaimResponseScreen),
  defineScreen('LeaveReview', LeaveReviewScreen),
];
