import type { ScreenRow } from '../screenRow';

// prettier-ignore
export const CHAT_AND_SHOW_SCREENS: ScreenRow[] = [
  ['inbox',                 'list',   'buyer',     '/', /^Inbox/],
  ['chat',                  'list',   'buyer',     '/threads/:thread'],
  ['chat-options',          'static', 'buyer',     '/threads/:thread', 'Chat options'],
  ['chat-order',            'static', 'buyer',     '/orders/:delivered_order', /^Message /],
  ['chat-offer',            'static', 'seller',    '/', /^Inbox/, /^hana_m/],
  ['chat-reserve',          'static', 'seller',    '/', /^Inbox/, /^hana_m/, /^Reserve$/],

  ['shows',                 'list',   'buyer',     '/shows'],
  ['show-live',             'record', 'buyer',     '/shows/:live_show'],
  ['show-items',            'static', 'buyer',     '/shows/:live_show', 'All items'],
  ['show-checkout',         'record', 'buyer',     '/shows/:live_show', /^Buy /],
  ['show-options',          'static', 'buyer',     '/shows/:live_show', /^More$/],
  ['show-scheduled',        'static', 'buyer',     '/shows/:scheduled_show'],
  ['show-ended',            'static', 'buyer',     '/shows/:ended_show'],

  ['go-live',               'list',   'seller',    '/go-live'],
  ['host-preview',          'static', 'seller',    '/go-live', 'Your show'],
  ['host-broadcast',        'static', 'host',      '/shows/:live_show', 'Resume broadcast'],
  ['host-pins',             'static', 'host',      '/shows/:live_show', 'Resume broadcast', 'Pin items'],
  ['host-end',              'static', 'host',      '/shows/:live_show', 'Resume broadcast', /^End$/],
  ['host-summary',          'record', 'seller',    '/shows/:ended_show'],
];
