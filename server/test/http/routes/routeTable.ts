import { ADDRESS } from '../../support/addresses.ts';

const PASSWORD = '{caller.password}';
const SUSPENDED_CREDENTIALS = {
  email: '{suspendedUser.email}',
  password: '{suspendedUser.password}',
};
const REASON = 'Checked the evidence.';
const LISTING = {
  title: 'Sundress',
  category: 'clothing',
  priceMinor: 1200,
  parcelSize: 'small',
  photoUrls: ['{ownPhoto.url}'],
};

/**
 * One valid request for each route, as [access, request, body].
 *
 * - `public`: anyone.
 * - `signedUrl`: anyone who has the URL's signature; otherwise 404.
 * - `provider`: a provider's own credential, which no session replaces.
 * - `user`: any signed-in user.
 * - `owner`: the user whose resource the request names; another user gets 404.
 * - `moderator`: moderators; another user gets 403.
 *
 * `{name}` is the id of a resource from `resources.ts`, and `{name.field}` one of its fields.
 */
// prettier-ignore
export const ROUTE_TABLE = [
  ['public', 'GET /health'],
  ['public', 'GET /delete-account'],
  ['public', 'GET /.well-known/assetlinks.json'],
  ['public', 'GET /.well-known/apple-app-site-association'],

  ['user', 'POST /media', '{upload.form}'],
  ['signedUrl', 'GET /media/{label.directory}/{label}/{label.fileName}?{label.query}'],

  ['public', 'POST /auth/signup', { email: 'new@example.com', username: 'newcomer', password: PASSWORD }],
  ['public', 'POST /auth/login', { email: '{caller.email}', password: PASSWORD }],
  ['public', 'POST /auth/password-reset/codes', { email: '{caller.email}' }],
  ['public', 'POST /auth/password-reset', { email: '{caller.email}', code: '{passwordReset.code}', newPassword: 'battery staple' }],
  ['user', 'POST /auth/logout'],
  ['public', 'POST /suspended-account/exports', SUSPENDED_CREDENTIALS],
  ['public', 'POST /suspended-account/deletion', SUSPENDED_CREDENTIALS],

  ['user', 'GET /me'],
  ['user', 'PATCH /me', { bio: 'Mostly denim.' }],
  ['user', 'DELETE /me', { password: PASSWORD }],
  ['user', 'GET /me/deletion'],
  ['user', 'POST /me/exports'],
  ['signedUrl', 'GET /media/export/{dataExport}/rehang-data.json?{dataExport.query}'],
  ['user', 'POST /me/email/codes'],
  ['user', 'POST /me/email/verification', { code: '{emailVerification.code}' }],
  ['user', 'PUT /me/email', { email: 'changed@example.com', password: PASSWORD }],
  ['user', 'PUT /me/password', { password: PASSWORD, newPassword: 'battery staple' }],
  ['user', 'GET /me/devices'],
  ['user', 'DELETE /me/devices'],
  ['owner', 'DELETE /me/devices/{device}'],
  ['user', 'GET /me/identity'],
  ['user', 'POST /me/identity/verifications'],
  ['user', 'POST /me/identity/refresh'],
  ['user', 'GET /me/notification-preferences'],
  ['user', 'PATCH /me/notification-preferences', { channel: 'push', topic: 'shows', isEnabled: false }],
  ['user', 'GET /me/fit-profile'],
  ['user', 'PUT /me/fit-profile', { sizePreferences: { clothing: ['M'], shoes: [] }, referenceMeasurements: { top: { pitToPitMm: 480 }, trousers: null } }],
  ['user', 'GET /me/bundle-discounts'],
  ['user', 'PUT /me/bundle-discounts', { discounts: [{ minItemCount: 2, percent: 10 }] }],

  ['public', 'GET /open?path=/wallet'],
  ['user', 'GET /notifications'],
  ['user', 'GET /notifications/unread-count'],
  ['user', 'POST /notifications/read', { lastReadId: '1' }],

  ['user', 'GET /addresses'],
  ['user', 'POST /addresses', ADDRESS],
  ['owner', 'PUT /addresses/{address}', ADDRESS],
  ['owner', 'DELETE /addresses/{address}'],

  ['public', 'GET /users/{trader}'],
  ['public', 'GET /users/{trader}/items'],
  ['public', 'GET /users/{trader}/reviews'],
  ['public', 'GET /users/{trader}/bundle-discounts'],
  ['user', 'GET /users/{member}/block'],
  ['user', 'PUT /users/{member}/block'],
  ['user', 'DELETE /users/{member}/block'],
  ['user', 'GET /blocks'],
  ['user', 'PUT /users/{member}/follow'],
  ['user', 'DELETE /users/{member}/follow'],
  ['user', 'GET /follows'],
  ['user', 'GET /follows/ids'],

  ['public', 'GET /listing-options'],
  ['user', 'POST /listing-suggestions', { title: 'Zara dress 10' }],
  ['user', 'POST /items', LISTING],
  ['public', 'GET /items/{trader.itemId}'],
  ['owner', 'PATCH /items/{ownItem}', { title: 'Plain dress' }],
  ['owner', 'DELETE /items/{ownItem}'],
  ['owner', 'PUT /items/{ownItem}/reservation'],
  ['owner', 'DELETE /items/{ownItem}/reservation'],
  ['owner', 'POST /items/{completedSale.itemId}/relist'],
  ['public', 'GET /items/{trader.itemId}/related'],
  ['public', 'GET /share/items/{trader.itemId}'],
  ['user', 'GET /price-guidance?itemType=dress'],
  ['user', 'GET /me/inventory'],
  ['user', 'PATCH /me/inventory', { listingsPaused: true }],
  ['owner', 'POST /me/inventory/price-changes', { itemIds: ['{ownItem}'], discountPercent: 10 }],
  ['owner', 'POST /me/inventory/removals', { itemIds: ['{ownItem}'] }],
  ['user', 'PUT /items/{item}/favourite'],
  ['user', 'DELETE /items/{item}/favourite'],
  ['user', 'GET /favourites'],
  ['user', 'GET /favourites/ids'],

  ['public', 'GET /items?sellerId={trader}'],
  ['public', 'GET /search/count?sellerId={trader}'],
  ['public', 'GET /search/suggestions?prefix=dre'],
  ['public', 'POST /search/interpretations', { text: 'black boots' }],
  ['user', 'GET /search/size-matches?itemId={item}'],
  ['user', 'GET /feeds/personalized'],
  ['user', 'GET /feeds/following'],
  ['user', 'GET /saved-searches'],
  ['user', 'POST /saved-searches', { query: 'boots', filters: {} }],
  ['owner', 'POST /saved-searches/{savedSearch}/seen'],
  ['owner', 'DELETE /saved-searches/{savedSearch}'],

  ['user', 'GET /threads'],
  ['user', 'GET /threads/unread-count'],
  ['user', 'POST /threads', { itemId: '{item}' }],
  ['owner', 'GET /threads/{thread}'],
  ['owner', 'GET /threads/{thread}/messages'],
  ['owner', 'GET /threads/{thread}/offers'],
  ['owner', 'PUT /threads/{thread}/reservation'],
  ['user', 'GET /items/{item}/offer-quote?amountMinor=1000'],
  ['user', 'POST /offers', { itemId: '{item}', amountMinor: 1000 }],
  ['owner', 'POST /offers/{offer}/accept'],
  ['owner', 'POST /offers/{offer}/decline'],
  ['owner', 'POST /offers/{offer}/counter', { amountMinor: 1100 }],

  ['user', 'GET /cards'],
  ['owner', 'DELETE /cards/{card}'],
  ['user', 'POST /card-setups'],
  ['owner', 'POST /card-setups/{cardSetup}/complete'],
  ['user', 'POST /checkout-quotes', { itemIds: ['{item}'] }],
  ['owner', 'POST /checkouts', { itemIds: ['{item}'], addressId: '{address}', cardId: '{card}', expectedTotalMinor: 1629 }],
  ['owner', 'GET /checkouts/{checkout}'],
  ['owner', 'POST /checkouts/{checkout}/cancel'],

  ['user', 'GET /orders'],
  ['user', 'GET /orders/counts'],
  ['owner', 'GET /orders/{paidSale}'],
  ['owner', 'POST /orders/{paidSale}/thread'],
  ['owner', 'POST /orders/{paidSale}/label', { senderAddressId: '{address}' }],
  ['owner', 'POST /orders/{paidSale}/cancel'],
  ['owner', 'POST /orders/{labelledSale}/ship'],
  ['owner', 'POST /orders/{deliveredPurchase}/confirm'],
  ['owner', 'POST /orders/{deliveredPurchase}/claims', { reason: 'damaged', details: 'Torn.' }],
  ['owner', 'GET /orders/{disputedPurchase}/claim'],
  ['owner', 'POST /orders/{disputedPurchase}/claim/withdraw'],
  ['owner', 'POST /orders/{disputedSale}/claim/response', { text: 'It left intact.' }],
  ['owner', 'POST /orders/{completedPurchase}/reviews', { stars: 5 }],

  ['user', 'GET /wallet'],
  ['user', 'GET /wallet/transactions'],
  ['user', 'POST /wallet/statement-links'],
  ['signedUrl', 'GET /media/statement/{statement}/statement.csv?{statement.query}'],
  ['user', 'GET /payout-account'],
  ['user', 'POST /payout-account/onboarding-links', { password: PASSWORD }],
  ['user', 'POST /payout-account/refresh'],
  ['user', 'POST /withdrawals', { amountMinor: '{wallet.availableMinor}', password: PASSWORD }],

  ['public', 'GET /shows?hostId={trader}'],
  ['public', 'GET /shows/{trader.showId}'],
  ['public', 'GET /shared-shows/{trader.shareSlug}'],
  ['public', 'GET /share/{trader.shareSlug}'],
  ['user', 'POST /shows', { title: 'Clear-out', itemIds: ['{ownItem}'], isAdultConfirmed: true }],
  ['owner', 'POST /shows/{ownShow}/start'],
  ['owner', 'POST /shows/{ownShow}/end'],
  ['owner', 'GET /shows/{ownShow}/summary'],
  ['owner', 'GET /shows/{ownShow}/ingest'],
  ['owner', 'PUT /shows/{ownShow}/pins/{ownShow.itemId}'],
  ['owner', 'DELETE /shows/{ownShow}/pins/{ownShow.itemId}'],
  ['user', 'GET /shows/{show}/messages'],
  ['user', 'POST /shows/{show}/messages', { text: 'Hello' }],
  ['owner', 'DELETE /shows/{ownShow}/messages/{ownShow.messageId}'],
  ['owner', 'DELETE /shows/{ownShow}/viewers/{ownShow.viewerId}'],
  ['provider', 'POST /webhooks/streams', { action: 'publish' }],

  ['owner', 'POST /reports', { targetType: 'message', targetId: '{thread.messageId}', reason: 'scam' }],
  ['moderator', 'GET /moderation/queue-counts'],
  ['moderator', 'GET /moderation/audit-log'],
  ['moderator', 'GET /moderation/claims'],
  ['moderator', 'POST /orders/{disputedOrder}/claim/decision', { outcome: 'refund', reason: REASON }],
  ['moderator', 'GET /moderation/cases?queue=listings'],
  ['moderator', 'GET /moderation/cases/{reportCase}'],
  ['moderator', 'POST /moderation/cases/{reportCase}/decision', { action: 'remove', reason: REASON }],
  ['moderator', 'POST /moderation/shows/{show}/end', { reason: REASON }],
  ['moderator', 'GET /moderation/verifications'],
  ['moderator', 'POST /moderation/verifications/{verification}/decision', { outcome: 'approve', reason: REASON }],
  ['moderator', 'GET /moderation/flags'],
  ['moderator', 'POST /moderation/flags/{flag}/resolve', { reason: REASON }],
  ['moderator', 'GET /moderation/suspensions'],
  ['moderator', 'POST /moderation/suspensions/{suspendedUser}/lift', { reason: REASON }],
].map(([access, request, body]) => ({ access, request, body }));

/** Puts each request first, because Vitest truncates a `$request` in a title but not a `%s`. */
export function toTestCases(routes: typeof ROUTE_TABLE) {
  return routes.map(route => [route.request, route]);
}
