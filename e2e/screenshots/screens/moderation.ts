import type { ScreenRow } from '../screenRow';

// prettier-ignore
export const MODERATION_SCREENS: ScreenRow[] = [
  ['moderator-console',     'record', 'moderator', '/moderation'],
  ['claim-queue',           'list',   'moderator', '/moderation', 'Claims'],
  ['moderator-claim',       'static', 'moderator', '/orders/:disputed_order/claim'],
  ['claim-decision',        'static', 'moderator', '/orders/:disputed_order/claim', /^Refund$/],
  ['verification-queue',    'list',   'moderator', '/moderation', 'Identity checks'],
  ['case-queue',            'list',   'moderator', '/moderation', 'Reported listings'],
  ['listing-case',          'record', 'moderator', '/moderation', 'Reported listings', /\d reports/],
  ['message-case',          'static', 'moderator', '/moderation', 'Other reports', 'Reported message'],
  ['case-decision',         'static', 'moderator', '/moderation', 'Reported listings', /\d reports/, /^Remove$/],
  ['flag-queue',            'list',   'moderator', '/moderation', 'Payment alerts'],
  ['suspensions',           'list',   'moderator', '/moderation', 'Suspended members'],
  ['audit-log',             'list',   'moderator', '/moderation', 'Audit log'],
];
