import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PostalAddressSchema } from '../addresses/schemas.ts';
import { ConditionSchema, ParcelSizeSchema } from '../items/schemas.ts';
import { PhotoSchema } from '../media/schemas.ts';
import { UserSchema } from '../users/schemas.ts';
import { ORDER_EVENT_TYPES, ORDER_STATUSES } from './transitions.ts';

const OrderStatusSchema = createEnumSchema(ORDER_STATUSES, {
  title: 'OrderStatus',
});

export const OrderRoleSchema = createEnumSchema(['buyer', 'seller'], {
  title: 'OrderRole',
});

export type OrderRole = Static<typeof OrderRoleSchema>;

export const ClaimReasonSchema = createEnumSchema(
  ['not_arrived', 'not_as_described', 'damaged'],
  { title: 'ClaimReason' },
);

export type ClaimReason = Static<typeof ClaimReasonSchema>;

const OrderActionSchema = createEnumSchema(
  [
    'get_label',
    'open_label',
    'ship',
    'cancel',
    'confirm',
    'report_problem',
    'view_claim',
    'review',
  ],
  { title: 'OrderAction' },
);

export type OrderAction = Static<typeof OrderActionSchema>;

const OrderLineSchema = Type.Object(
  {
    itemId: IdSchema,
    priceMinor: Type.Integer({ description: 'Before the bundle discount.' }),
    title: Type.String(),
    description: Type.String(),
    brand: createNullableSchema(Type.String()),
    size: createNullableSchema(Type.String()),
    condition: createNullableSchema(ConditionSchema),
    photos: Type.Array(PhotoSchema),
  },
  { title: 'OrderLine', description: 'The listing as it was bought.' },
);

export type OrderLine = Static<typeof OrderLineSchema>;

const OrderEventSchema = Type.Object(
  {
    type: createEnumSchema(['paid', ...ORDER_EVENT_TYPES]),
    status: OrderStatusSchema,
    createdAt: TimestampSchema,
  },
  { title: 'OrderEvent' },
);

export type OrderEvent = Static<typeof OrderEventSchema>;

const TrackingEventSchema = Type.Object(
  {
    type: createEnumSchema(['scanned', 'delivered']),
    occurredAt: TimestampSchema,
  },
  { title: 'TrackingEvent' },
);

export type TrackingEvent = Static<typeof TrackingEventSchema>;

const NextStepSchema = Type.Object(
  {
    title: Type.String(),
    body: Type.String(),
    deadlineAt: createNullableSchema(TimestampSchema),
    deadlineText: createNullableSchema(
      Type.String({ description: 'The part of `body` that is the deadline.' }),
    ),
  },
  { title: 'NextStep' },
);

export type NextStep = Static<typeof NextStepSchema>;

const OrderReviewSchema = Type.Object(
  {
    id: IdSchema,
    authorId: IdSchema,
    stars: Type.Integer(),
    text: Type.String(),
    createdAt: TimestampSchema,
  },
  { title: 'OrderReview' },
);

export type OrderReview = Static<typeof OrderReviewSchema>;

/** The amounts of a quote, and of the checkout and order that follow from it. */
export const AmountsSchema = Type.Object({
  itemMinor: Type.Integer({ description: 'After the bundle discount.' }),
  discountMinor: Type.Integer(),
  shippingMinor: Type.Integer(),
  protectionMinor: Type.Integer(),
  totalMinor: Type.Integer(),
  parcelSize: ParcelSizeSchema,
});

export type Amounts = Static<typeof AmountsSchema>;

/** What both parties and a deciding moderator may see of an order. */
export const OrderRecordSchema = Type.Object(
  {
    id: IdSchema,
    itemId: IdSchema,
    buyerId: IdSchema,
    sellerId: IdSchema,
    status: OrderStatusSchema,
    ...AmountsSchema.properties,
    trackingNo: createNullableSchema(Type.String()),
    paidAt: TimestampSchema,
    shippedAt: createNullableSchema(TimestampSchema),
    deliveredAt: createNullableSchema(TimestampSchema),
    completedAt: createNullableSchema(TimestampSchema),
    refundStatus: createNullableSchema(
      createEnumSchema(['pending', 'succeeded']),
    ),
    items: Type.Array(OrderLineSchema),
    events: Type.Array(OrderEventSchema),
    trackingEvents: Type.Array(TrackingEventSchema),
  },
  { title: 'OrderRecord' },
);

export type OrderRecord = Static<typeof OrderRecordSchema>;

export const OrderSchema = Type.Object(
  {
    ...OrderRecordSchema.properties,
    paymentIntentId: Type.String(),
    role: OrderRoleSchema,
    otherParty: UserSchema,
    threadId: createNullableSchema(IdSchema),
    deliveryAddress: createNullableSchema(PostalAddressSchema),
    senderAddress: createNullableSchema(PostalAddressSchema),
    labelUrl: createNullableSchema(Type.String()),
    remainingStatuses: Type.Array(OrderStatusSchema, {
      description: 'The steps of the timeline that are still to come.',
    }),
    nextStep: NextStepSchema,
    isActionNeeded: Type.Boolean(),
    availableActions: Type.Array(OrderActionSchema),
    availableClaimReasons: Type.Array(ClaimReasonSchema),
    reviews: Type.Array(OrderReviewSchema),
  },
  { title: 'Order' },
);

export type Order = Static<typeof OrderSchema>;

export const OrderListQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  role: Type.Optional(OrderRoleSchema),
  filter: Type.Optional(
    createEnumSchema(['to_send'], {
      description: "The seller's unshipped orders, earliest deadline first.",
    }),
  ),
});

export type OrderListQuery = Static<typeof OrderListQuerySchema>;

export const OrderCountsSchema = Type.Object(
  {
    actionNeededCount: Type.Integer(),
    buyerActionNeededCount: Type.Integer(),
    sellerActionNeededCount: Type.Integer(),
    toSendCount: Type.Integer(),
  },
  { title: 'OrderCounts' },
);

export type OrderCounts = Static<typeof OrderCountsSchema>;

export const LabelBodySchema = Type.Object({
  senderAddressId: Type.Optional(IdSchema),
});
