import { CHAT_AND_SHOW_SCREENS } from './chatAndShows';
import { MARKETPLACE_SCREENS } from './marketplace';
import { MODERATION_SCREENS } from './moderation';
import { ORDER_SCREENS } from './orders';
import { SETTINGS_SCREENS } from './settings';

export const SCREENS_BY_AREA = {
  marketplace: MARKETPLACE_SCREENS,
  orders: ORDER_SCREENS,
  chatAndShows: CHAT_AND_SHOW_SCREENS,
  settings: SETTINGS_SCREENS,
  moderation: MODERATION_SCREENS,
};
