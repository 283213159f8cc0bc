import { formatDeadline, formatPrice } from '../../formatting.ts';
import type { OrderDetailRow } from './detailQueries.ts';
import type { NextStep, OrderRole } from './schemas.ts';
import type { OrderStatus } from './transitions.ts';

interface Placeholders {
  otherUsername: string;
  deadline: string;
  earnings: string;
  /** A sentence on the buyer's refund. */
  refund: string;
  /** A sentence on who cancelled. */
  cancellation: string;
  /** A sentence that invites a review, or none. */
  review: string;
  isResponseAwaited: boolean;
}

type Template = (values: Placeholders) => [title: string, body: string];

const TEMPLATES: Record<OrderStatus, Record<OrderRole, Template>> = {
  paid: {
    buyer: ({ otherUsername, deadline }) => [
      "It's yours!",
      `${otherUsername} has until ${deadline} to send it. If they don't, we refund you in full.`,
    ],
    seller: ({ deadline }) => [
      'Get your postage label',
      `Send the parcel by ${deadline}, or the order is cancelled and refunded.`,
    ],
  },
  label_created: {
    buyer: ({ otherUsername, deadline }) => [
      "It's being packed",
      `${otherUsername} has the label, and until ${deadline} to send it. If they don't, we refund you in full.`,
    ],
    seller: ({ deadline }) => [
      'Send your parcel',
      `Stick the label on and drop it off by ${deadline}, or the order is cancelled and refunded.`,
    ],
  },
  shipped: {
    buyer: ({ deadline }) => [
      "It's on its way",
      `Confirm once you have it. If it hasn't arrived by ${deadline}, we'll look into it for you.`,
    ],
    seller: ({ deadline, earnings }) => [
      "It's on its way",
      `You get ${earnings} once it's arrived and all is well. If it hasn't arrived by ${deadline}, we'll look into it.`,
    ],
  },
  delivered: {
    buyer: ({ otherUsername, deadline }) => [
      'Is everything OK?',
      `Tell us by ${deadline} if something's wrong. After that, we pay ${otherUsername}.`,
    ],
    seller: ({ otherUsername, deadline, earnings }) => [
      "It's arrived",
      `You get ${earnings} when ${otherUsername} confirms, or on ${deadline} if they report no problem.`,
    ],
  },
  disputed: {
    buyer: ({ otherUsername }) => [
      "We're looking into it",
      `A moderator will hear from you and ${otherUsername}, then decide. Your money stays with us until then.`,
    ],
    seller: ({ earnings, isResponseAwaited }) => [
      isResponseAwaited ? 'Tell us your side' : "We're looking into it",
      `There's a problem with this order. Your ${earnings} stays pending until a moderator decides.`,
    ],
  },
  completed: {
    buyer: ({ otherUsername, review }) => [
      'All done',
      `We've paid ${otherUsername}. ${review}`,
    ],
    seller: ({ earnings, review }) => [
      "You've been paid",
      `${earnings} went to your wallet. ${review}`,
    ],
  },
  refunded: {
    buyer: ({ refund }) => ['You get your money back', refund],
    seller: ({ otherUsername }) => [
      'Order refunded',
      `A moderator refunded ${otherUsername}. Open the claim to read why.`,
    ],
  },
  cancelled: {
    buyer: ({ cancellation, refund }) => [
      'Order cancelled',
      `${cancellation} ${refund}`,
    ],
    seller: ({ cancellation }) => [
      'Order cancelled',
      `${cancellation} There's nothing to send.`,
    ],
  },
};

function describeCancellation(
  order: OrderDetailRow,
  role: OrderRole,
  otherUsername: string,
): string {
  const eventType = order.events.at(-1)?.type;

  if (eventType === 'shipping_deadline_passed') {
    return "It wasn't sent in time.";
  }

  const isOwnCancellation = eventType === `${role}_cancelled`;
  return `${isOwnCancellation ? 'You' : otherUsername} cancelled it.`;
}

/** `reviewDeadline` is null unless the user can still write a review. */
export function getNextStep(
  order: OrderDetailRow,
  role: OrderRole,
  otherUsername: string,
  reviewDeadline: Date | null,
): NextStep {
  const deadlineAt = order.deadlineAt ?? reviewDeadline;
  const deadlineText = deadlineAt && formatDeadline(deadlineAt);
  const total = formatPrice(order.totalMinor);

  const [title, body] = TEMPLATES[order.status][role]({
    otherUsername,
    deadline: deadlineText ?? '',
    earnings: formatPrice(order.itemMinor),
    refund:
      order.refundStatus === 'succeeded'
        ? `We've refunded ${total} to your card.`
        : `We're refunding ${total} to your card.`,
    cancellation: describeCancellation(order, role, otherUsername),
    review: reviewDeadline ? `Leave a review by ${deadlineText}.` : '',
    isResponseAwaited: order.awaitedRole === 'seller',
  });

  return { title, body: body.trim(), deadlineAt, deadlineText };
}
