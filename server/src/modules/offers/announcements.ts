import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { formatDeadline, formatPrice } from '../../formatting.ts';
import { appendMessage } from '../chat/appendMessage.ts';
import { getOtherUserId } from '../chat/threadLocks.ts';
import { createNotification } from '../notifications/service.ts';
import type { OfferRow } from './queries.ts';
import type { OfferScope } from './rules.ts';

function getRoleName({ thread }: OfferScope, userId: string): string {
  return userId === thread.buyerId ? 'buyer' : 'seller';
}

/** Adds the offer's card to the chat, and notifies the user who can answer it. */
export async function announceOffer(
  context: Context,
  transaction: Transaction,
  scope: OfferScope,
  offer: OfferRow,
): Promise<void> {
  const { thread, item } = scope;
  const amount = formatPrice(offer.amountMinor);

  await appendMessage(context, transaction, thread, {
    kind: 'offer',
    senderId: offer.authorId,
    offerId: offer.id,
    text: `Offered ${amount}`,
  });
  await createNotification(context, transaction, {
    userId: getOtherUserId(thread, offer.authorId),
    type: 'offer_received',
    title: `New offer: ${amount}`,
    body: `The ${getRoleName(scope, offer.authorId)} offered ${amount} for “${item.title}”. Answer by ${formatDeadline(offer.expiresAt)}.`,
    path: `/threads/${thread.id}`,
    listingPhoto: item.photos[0],
    shouldEmail: true,
  });
}

/** Records an acceptance or a refusal in the chat, and notifies the offer's author. */
export async function announceAnswer(
  context: Context,
  transaction: Transaction,
  scope: OfferScope,
  offer: OfferRow,
): Promise<void> {
  const { thread, item } = scope;
  const isAccepted = offer.status === 'accepted';
  const roleName = getRoleName(scope, getOtherUserId(thread, offer.authorId));
  const summary = `The ${roleName} ${offer.status} the offer of ${formatPrice(offer.amountMinor)}`;
  const deadlineText = isAccepted
    ? ` The price holds until ${formatDeadline(offer.expiresAt)}.`
    : '';

  await appendMessage(context, transaction, thread, {
    kind: 'system',
    offerId: offer.id,
    text: `${summary}.`,
  });
  await createNotification(context, transaction, {
    userId: offer.authorId,
    type: `offer_${offer.status}`,
    title: `Offer ${offer.status}`,
    body: `${summary} for “${item.title}”.${deadlineText}`,
    path: `/threads/${thread.id}`,
    listingPhoto: item.photos[0],
    shouldEmail: isAccepted,
  });
}
