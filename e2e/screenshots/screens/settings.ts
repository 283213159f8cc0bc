import { DEMO_PASSWORD } from '../demoData';
import type { ScreenRow, Step } from '../screenRow';

const RESET_STEPS: Step[] = ['Sign in', 'Forgotten your password?'];
const SUSPENDED_STEPS: Step[] = [
  'Sign in',
  { field: 'Email or username', text: 'dan_deals' },
  { field: 'Password', text: DEMO_PASSWORD },
  'Sign in',
];

// prettier-ignore
export const SETTINGS_SCREENS: ScreenRow[] = [
  ['settings',              'static', 'buyer',     '/settings'],
  ['sign-out',              'static', 'buyer',     '/settings', 'Sign out'],
  ['edit-profile',          'static', 'buyer',     '/settings', 'Edit profile'],
  ['notification-settings', 'record', 'buyer',     '/settings/notifications'],
  ['addresses',             'list',   'buyer',     '/addresses'],
  ['address-form',          'static', 'buyer',     '/addresses', 'Add an address'],
  ['cards',                 'list',   'buyer',     '/settings/cards'],
  ['card-remove',           'static', 'buyer',     '/settings/cards', /^Remove /],
  ['identity',              'record', 'buyer',     '/settings/identity'],
  ['devices',               'record', 'buyer',     '/settings/devices'],
  ['blocked-members',       'list',   'buyer',     '/settings', 'Blocked members'],
  ['help',                  'static', 'buyer',     '/settings', /^Help/, 'What do I pay?'],
  ['legal',                 'static', 'buyer',     '/settings', 'Terms of use'],

  ['verify-email',          'static', 'newMember', '/settings', 'Verify email'],
  ['change-email',          'static', 'buyer',     '/settings', 'Change email'],
  ['change-password',       'static', 'buyer',     '/settings', 'Change password'],
  ['reset-password',        'static', 'visitor',   '/', ...RESET_STEPS],
  ['new-password',          'static', 'visitor',   '/', ...RESET_STEPS, { field: 'Email', text: 'jo_22@example.com' }, 'Send code'],

  ['delete-account',        'record', 'newMember', '/settings/delete-account'],
  ['delete-confirm',        'static', 'newMember', '/settings/delete-account', 'Delete my account'],
  ['suspended-account',     'static', 'visitor',   '/', ...SUSPENDED_STEPS],
  ['suspended-delete',      'static', 'visitor',   '/', ...SUSPENDED_STEPS, 'Delete account'],
  ['delete-blocked',        'static', 'seller',    '/settings/delete-account'],
];
