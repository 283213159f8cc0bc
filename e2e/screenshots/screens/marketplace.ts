import type { ScreenRow } from '../screenRow';

// prettier-ignore
export const MARKETPLACE_SCREENS: ScreenRow[] = [
  ['welcome',               'static', 'visitor',   '/'],
  ['sign-up',               'static', 'visitor',   '/', 'Create an account'],
  ['sign-in',               'static', 'visitor',   '/', 'Sign in'],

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
];
