export const ORDER_STATUSES = [
  'paid',
  'label_created',
  'shipped',
  'delivered',
  'completed',
  'disputed',
  'refunded',
  'cancelled',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_EVENT_TYPES = [
  'label_created',
  'seller_shipped',
  'courier_scanned',
  'courier_delivered',
  'buyer_confirmed',
  'buyer_cancelled',
  'seller_cancelled',
  'shipping_deadline_passed',
  'delivery_deadline_passed',
  'confirmation_deadline_passed',
  'claim_opened',
  'claim_withdrawn',
  'claim_refunded',
  'claim_released',
] as const;

export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number];

export type Actor = 'buyer' | 'seller' | 'courier' | 'moderator' | 'system';

interface Transition {
  actor: Actor;
  from: OrderStatus[];
  to: OrderStatus;
}

// prettier-ignore
export const TRANSITIONS: Record<OrderEventType, Transition> = {
  label_created:                { actor: 'seller',    from: ['paid'],                     to: 'label_created' },
  seller_shipped:               { actor: 'seller',    from: ['label_created'],            to: 'shipped' },
  courier_scanned:              { actor: 'courier',   from: ['label_created'],            to: 'shipped' },
  courier_delivered:            { actor: 'courier',   from: ['label_created', 'shipped'], to: 'delivered' },
  buyer_confirmed:              { actor: 'buyer',     from: ['shipped', 'delivered'],     to: 'completed' },
  buyer_cancelled:              { actor: 'buyer',     from: ['paid'],                     to: 'cancelled' },
  seller_cancelled:             { actor: 'seller',    from: ['paid', 'label_created'],    to: 'cancelled' },
  shipping_deadline_passed:     { actor: 'system',    from: ['paid', 'label_created'],    to: 'cancelled' },
  delivery_deadline_passed:     { actor: 'system',    from: ['shipped'],                  to: 'disputed' },
  confirmation_deadline_passed: { actor: 'system',    from: ['delivered'],                to: 'completed' },
  claim_opened:                 { actor: 'buyer',     from: ['shipped', 'delivered'],     to: 'disputed' },
  claim_withdrawn:              { actor: 'buyer',     from: ['disputed'],                 to: 'completed' },
  claim_refunded:               { actor: 'moderator', from: ['disputed'],                 to: 'refunded' },
  claim_released:               { actor: 'moderator', from: ['disputed'],                 to: 'completed' },
};

const DELIVERY_SEQUENCE: OrderStatus[] = [
  'paid',
  'label_created',
  'shipped',
  'delivered',
  'completed',
];

export function canApplyEvent(
  status: OrderStatus,
  eventType: OrderEventType,
  actor: Actor = TRANSITIONS[eventType].actor,
): boolean {
  const transition = TRANSITIONS[eventType];
  return transition.actor === actor && transition.from.includes(status);
}

/** The statuses that follow `status` when nothing goes wrong. */
export function getRemainingStatuses(status: OrderStatus): OrderStatus[] {
  const index = DELIVERY_SEQUENCE.indexOf(status);
  return index === -1 ? [] : DELIVERY_SEQUENCE.slice(index + 1);
}
