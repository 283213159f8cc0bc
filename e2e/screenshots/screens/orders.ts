import type { ScreenRow } from '../screenRow';

// prettier-ignore
export const ORDER_SCREENS: ScreenRow[] = [
  ['checkout',              'record', 'buyer',     '/items/:item', /^Buy$/],
  ['checkout-address',      'static', 'buyer',     '/items/:item', /^Buy$/, 'Deliver to'],
  ['checkout-card',         'static', 'buyer',     '/items/:item', /^Buy$/, 'Pay with'],
  ['checkout-protection',   'static', 'buyer',     '/items/:item', /^Buy$/, 'About buyer protection'],

  ['orders',                'list',   'buyer',     '/orders'],
  ['orders-to-send',        'list',   'seller',    '/orders', /^To send/],
  ['order-paid',            'record', 'seller',    '/orders/:paid_order'],
  ['order-cancel',          'static', 'seller',    '/orders/:paid_order', 'Cancel order'],
  ['order-label-created',   'static', 'seller',    '/orders/:label_created_order'],
  ['order-shipped',         'static', 'buyer',     '/orders/:shipped_order'],
  ['order-tracking',        'static', 'buyer',     '/orders/:delivered_order', /^Tracking/],
  ['order-delivered',       'static', 'buyer',     '/orders/:delivered_order'],
  ['order-confirm',         'static', 'buyer',     '/orders/:delivered_order', 'Confirm received'],
  ['order-completed',       'static', 'buyer',     '/orders/:completed_order'],
  ['order-refunded',        'static', 'buyer',     '/orders/:refunded_order'],
  ['label',                 'static', 'seller',    '/orders/:label_created_order', 'Open label'],
  ['leave-review',          'static', 'buyer',     '/orders/:completed_order', 'Leave review'],

  ['report-problem',        'static', 'buyer',     '/orders/:delivered_order', 'Report a problem'],
  ['claim',                 'record', 'buyer',     '/orders/:disputed_order/claim'],
  ['claim-withdraw',        'static', 'buyer',     '/orders/:disputed_order/claim', 'Withdraw claim'],
  ['claim-response',        'static', 'seller',    '/orders/:disputed_order/claim', 'Respond'],
  ['claim-decided',         'static', 'seller',    '/orders/:refunded_order/claim'],

  ['wallet',                'list',   'seller',    '/wallet'],
  ['wallet-bank-account',   'static', 'seller',    '/wallet', 'Bank account'],
  ['wallet-statement',      'static', 'seller',    '/wallet', 'Statement'],
  ['withdraw',              'static', 'seller',    '/wallet', /^Withdraw$/],
  ['withdraw-setup',        'static', 'buyer',     '/wallet', /^Withdraw$/],
];
