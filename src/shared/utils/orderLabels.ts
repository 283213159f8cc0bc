import type { ClaimReason, Order, OrderStatus } from '../api/generatedApi';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  paid: 'Paid',
  label_created: 'Label created',
  shipped: 'Shipped',
  delivered: 'Delivered',
  completed: 'Completed',
  disputed: 'Disputed',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
};

export const CLAIM_REASON_LABELS: Record<ClaimReason, string> = {
  not_arrived: 'Not arrived',
  not_as_described: 'Not as described',
  damaged: 'Damaged',
};

/** "Leaf print sundress", or "Leaf print sundress and 2 more" for a bundle. */
export function formatOrderTitle(lines: { title: string }[]): string {
  const title = lines[0]?.title ?? '';
  return lines.length > 1 ? `${title} and ${lines.length - 1} more` : title;
}

/** "from maya_k" for the buyer, and "to jo_22" for the seller. */
export function formatOtherParty({ role, otherParty }: Order): string {
  return `${role === 'buyer' ? 'from' : 'to'} ${otherParty.username}`;
}
