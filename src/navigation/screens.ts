import { ACCOUNT_SCREENS } from './areas/account';
import { AUTH_SCREENS } from './areas/auth';
import { BUYING_SCREENS } from './areas/buying';
import { CHAT_SCREENS } from './areas/chat';
import { DISCOVERY_SCREENS } from './areas/discovery';
import { LISTINGS_SCREENS } from './areas/listings';
import { MODERATION_SCREENS } from './areas/moderation';
import { SHOWS_SCREENS } from './areas/shows';
import { WALLET_SCREENS } from './areas/wallet';
import type { ScreenDefinition } from './defineScreen';

/** Welcome comes first, because the first screen is the signed-out stack's initial one. */
export const SCREENS: ScreenDefinition[] = [
  ...AUTH_SCREENS,
  ...LISTINGS_SCREENS,
  ...DISCOVERY_SCREENS,
  ...BUYING_SCREENS,
  ...WALLET_SCREENS,
  ...CHAT_SCREENS,
  ...SHOWS_SCREENS,
  ...ACCOUNT_SCREENS,
  ...MODERATION_SCREENS,
];
