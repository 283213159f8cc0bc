import type { DemoData } from './demoData';

/** A `list` has every state, a `record` is never empty, and a `static` screen requests nothing. */
type ContentKind = 'list' | 'record' | 'static';

type ScreenRow = [
  name: string,
  contentKind: ContentKind,
  user: keyof DemoData['tokens'],
  /** Each `:name` stands for an id from demoData.ts. */
  path: string,
  /** The buttons, tabs and links to press after `path` has opened. */
  ...controlNames: (string | RegExp)[],
];

// prettier-ignore
export const SCREENS: ScreenRow[] = [
  ['welcome',               'static', 'visitor',   '/'],
  ['sign-up',               'static', 'visitor',   '/', 'Create an account'],
  ['sign-in',               'static', 'visitor',   '/', 'Sign in'],
  ['reset-password',        'static', 'visitor',   '/', 'Sign in', 'Forgotten your password?'],

  ['home',                  'list',   'buyer',     '/'],
  ['home-following',        'list',   'buyer',     '/', 'Following'],
  ['search',                'static', 'buyer',     '/', /^Search$/],
  ['search-results',        'list',   'buyer',     '/', /^Search$/, 'Shoes'],
  ['search-filters',        'static', 'buyer',     '/', /^Search$/, 'Filters'],
  ['item',                  'record', 'buyer',     '/items/:item'],
  ['make-offer',            'static', 'buyer',     '/items/:item', 'Make an offer'],
  ['member',                'list',   'buyer',     '/users/:seller'],
  ['member-reviews',        'list',   'buyer',     '/users/:seller', /^Reviews/],
  ['bundle',                'list',   'buyer',     '/users/:seller/bundle'],
  ['my-sizes',              'record', 'buyer',     '/my-sizes'],
  ['favourites',            'list',   'buyer',     '/favourites'],
  ['following',             'list',   'buyer',     '/following'],
  ['saved-searches',        'list',   'buyer',     '/saved-searches'],
  ['saved-search',          'list',   'buyer',     '/saved-searches/:savedSearch'],
  ['notifications',         'list',   'buyer',     '/notifications'],

  ['sell',                  'static', 'seller',    '/', /^Sell$/],
  ['own-item',              'record', 'seller',    '/items/:item'],
  ['edit-listing',          'static', 'seller',    '/items/:item', /^Edit$/],
  ['profile',               'record', 'seller',    '/', /^Profile/],
  ['my-items',              'list',   'seller',    '/my-items'],
  ['bundle-discounts',      'record', 'seller',    '/', /^Profile/, 'Bundle discounts'],
  ['wallet',                'list',   'seller',    '/wallet'],
  ['withdraw',              'static', 'seller',    '/wallet', /^Withdraw$/],

  ['checkout',              'record', 'buyer',     '/items/:item', /^Buy$/],
  ['addresses',             'list',   'buyer',     '/addresses'],
  ['cards',                 'list',   'buyer',     '/settings/cards'],
  ['orders',                'list',   'buyer',     '/orders'],
  ['order-paid',            'record', 'seller',    '/orders/:paid_order'],
  ['order-delivered',       'record', 'buyer',     '/orders/:delivered_order'],
  ['label',                 'static', 'seller',    '/orders/:label_created_order', 'Open label'],
  ['report-problem',        'static', 'buyer',     '/orders/:delivered_order', 'Report a problem'],
  ['claim',                 'record', 'buyer',     '/orders/:disputed_order/claim'],
  ['leave-review',          'static', 'buyer',     '/orders/:completed_order', 'Leave review'],

  ['inbox',                 'list',   'buyer',     '/', /^Inbox/],
  ['chat',                  'list',   'buyer',     '/threads/:thread'],
  ['shows',                 'list',   'buyer',     '/shows'],
  ['show-live',             'record', 'buyer',     '/shows/:live_show'],
  ['show-scheduled',        'record', 'buyer',     '/shows/:scheduled_show'],
  ['go-live',               'list',   'seller',    '/go-live'],

  ['settings',              'static', 'buyer',     '/settings'],
  ['edit-profile',          'static', 'buyer',     '/settings', 'Edit profile'],
  ['notification-settings', 'record', 'buyer',     '/settings/notifications'],
  ['identity',              'record', 'buyer',     '/settings/identity'],
  ['devices',               'record', 'buyer',     '/settings/devices'],
  ['change-email',          'static', 'buyer',     '/settings', 'Change email'],
  ['change-password',       'static', 'buyer',     '/settings', 'Change password'],
  ['blocked-members',       'list',   'buyer',     '/settings', 'Blocked members'],
  ['delete-account',        'record', 'seller',    '/settings/delete-account'],
  ['help',                  'static', 'buyer',     '/settings', /^Help/],
  ['legal',                 'static', 'buyer',     '/settings', 'Terms of use'],

  ['moderator-console',     'record', 'moderator', '/moderation'],
  ['moderator-claim',       'record', 'moderator', '/orders/:disputed_order/claim'],
  ['claim-queue',           'list',   'moderator', '/moderation', 'Claims'],
  ['verification-queue',    'list',   'moderator', '/moderation', 'Identity checks'],
  ['case-queue',            'list',   'moderator', '/moderation', 'Reported listings'],
  ['report-case',           'record', 'moderator', '/moderation', 'Reported listings', /\d reports?/],
  ['flag-queue',            'list',   'moderator', '/moderation', 'Payment alerts'],
  ['suspensions',           'list',   'moderator', '/moderation', 'Suspended members'],
  ['audit-log',             'list',   'moderator', '/moderation', 'Audit log'],
];
