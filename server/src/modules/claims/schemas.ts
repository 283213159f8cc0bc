import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema, PhotoUrlSchema } from '../media/schemas.ts';
import { ClaimReasonSchema, OrderRecordSchema } from '../orders/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

const MAX_PHOTO_COUNT = 6;

const StatementSchema = createTextSchema({ minLength: 1, maxLength: 2000 });

const EvidenceSchema = Type.Array(PhotoUrlSchema, {
  maxItems: MAX_PHOTO_COUNT,
  errorMessage: `Add up to ${MAX_PHOTO_COUNT} photos.`,
});

export const ClaimBodySchema = Type.Object(
  {
    reason: ClaimReasonSchema,
    details: StatementSchema,
    photos: Type.Optional(EvidenceSchema),
  },
  { title: 'ClaimBody' },
);

export type ClaimBody = Static<typeof ClaimBodySchema>;

export const ResponseBodySchema = Type.Object(
  { text: StatementSchema, photos: Type.Optional(EvidenceSchema) },
  { title: 'ClaimResponseBody' },
);

export type ResponseBody = Static<typeof ResponseBodySchema>;

export const DecisionBodySchema = Type.Object(
  { outcome: createEnumSchema(['refund', 'release']), reason: StatementSchema },
  { title: 'ClaimDecisionBody' },
);

export type DecisionBody = Static<typeof DecisionBodySchema>;

const ClaimActionSchema = createEnumSchema(['respond', 'withdraw', 'decide'], {
  title: 'ClaimAction',
});

export type ClaimAction = Static<typeof ClaimActionSchema>;

export const ClaimSchema = Type.Object(
  {
    id: IdSchema,
    orderId: IdSchema,
    status: createEnumSchema(['open', 'resolved_refund', 'resolved_release'], {
      title: 'ClaimStatus',
    }),
    reason: ClaimReasonSchema,
    details: Type.String(),
    photos: Type.Array(Type.String()),
    evidencePhotos: Type.Array(PhotoSchema, {
      description: 'The same photos as `photos`, in every size.',
    }),
    isAutomatic: Type.Boolean({
      description: 'Opened by the delivery deadline instead of the buyer.',
    }),
    createdAt: TimestampSchema,
    response: createNullableSchema(
      Type.Object({
        text: Type.String(),
        evidencePhotos: Type.Array(PhotoSchema),
        createdAt: TimestampSchema,
      }),
    ),
    decision: createNullableSchema(
      Type.Object({
        outcome: createEnumSchema(['refund', 'release', 'withdrawn']),
        reason: createNullableSchema(Type.String()),
        createdAt: TimestampSchema,
      }),
    ),
    order: OrderRecordSchema,
    buyer: UserSchema,
    seller: UserSchema,
    role: createEnumSchema(['buyer', 'seller', 'moderator']),
    availableActions: Type.Array(ClaimActionSchema),
  },
  { title: 'Claim' },
);

export type Claim = Static<typeof ClaimSchema>;
