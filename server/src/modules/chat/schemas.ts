import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdempotencyKeySchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { ItemSchema } from '../items/schemas.ts';
import { PhotoSchema, PhotoUrlSchema } from '../media/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

const MAX_MESSAGE_LENGTH = 2000;

export const MessageSchema = Type.Object(
  {
    id: IdSchema,
    threadId: IdSchema,
    previousId: createNullableSchema(IdSchema),
    kind: createEnumSchema(['user', 'offer', 'system', 'removed']),
    senderId: createNullableSchema(IdSchema),
    clientMessageId: createNullableSchema(Type.String()),
    text: createNullableSchema(Type.String()),
    photo: createNullableSchema(PhotoSchema),
    photoUrl: createNullableSchema(Type.String()),
    offerId: createNullableSchema(IdSchema),
    orderId: createNullableSchema(IdSchema),
    hasPaymentWarning: Type.Boolean(),
    createdAt: TimestampSchema,
  },
  { title: 'Message' },
);

export type Message = Static<typeof MessageSchema>;

export const MessagePageQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  afterId: Type.Optional(
    Type.String({
      pattern: '^[0-9]{1,18}$',
      description:
        'Returns later messages, oldest first. 0 starts at the first.',
    }),
  ),
  beforeId: Type.Optional(IdSchema),
});

export type MessagePageQuery = Static<typeof MessagePageQuerySchema>;

export const MessageSendSchema = Type.Object({
  threadId: IdSchema,
  clientMessageId: IdempotencyKeySchema,
  text: Type.Optional(createTextSchema({ maxLength: MAX_MESSAGE_LENGTH })),
  photoUrl: Type.Optional(PhotoUrlSchema),
});

export type MessageSend = Static<typeof MessageSendSchema>;

export const ThreadReadSchema = Type.Object({
  threadId: IdSchema,
  lastReadId: Type.Optional(IdSchema),
});

export type ThreadRead = Static<typeof ThreadReadSchema>;

export const ThreadSchema = Type.Object(
  {
    id: IdSchema,
    itemId: IdSchema,
    buyerId: IdSchema,
    sellerId: IdSchema,
    item: ItemSchema,
    otherUser: UserSchema,
    lastMessage: createNullableSchema(MessageSchema),
    lastMessageAt: createNullableSchema(TimestampSchema),
    unreadCount: Type.Integer(),
  },
  { title: 'ChatThread' },
);

export type Thread = Static<typeof ThreadSchema>;

const ThreadActionSchema = createEnumSchema(
  ['message', 'buy', 'resume_checkout', 'offer', 'reserve', 'unreserve'],
  { title: 'ThreadAction' },
);

export type ThreadAction = Static<typeof ThreadActionSchema>;

export const ThreadDetailSchema = Type.Object(
  {
    ...ThreadSchema.properties,
    orderId: createNullableSchema(IdSchema),
    otherUserLastReadId: createNullableSchema(IdSchema),
    otherUserReadAt: createNullableSchema(TimestampSchema),
    isReservedForBuyer: Type.Boolean(),
    readOnlyReason: createNullableSchema(
      Type.String({ description: 'Why no message can be sent, for display.' }),
    ),
    availableActions: Type.Array(ThreadActionSchema),
  },
  { title: 'ThreadDetail' },
);

export type ThreadDetail = Static<typeof ThreadDetailSchema>;
