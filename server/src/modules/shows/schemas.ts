import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { ItemSchema } from '../items/schemas.ts';
import { PhotoSchema } from '../media/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

const MAX_ITEM_COUNT = 50;

export const ShowBodySchema = Type.Object(
  {
    title: createTextSchema({ minLength: 1, maxLength: 80 }),
    itemIds: Type.Array(IdSchema, {
      minItems: 1,
      maxItems: MAX_ITEM_COUNT,
      uniqueItems: true,
      errorMessage: `Choose 1 to ${MAX_ITEM_COUNT} items.`,
    }),
    isAdultConfirmed: Type.Boolean(),
    scheduledAt: Type.Optional(Type.String({ format: 'date-time' })),
  },
  { title: 'ShowBody' },
);

export type ShowBody = Static<typeof ShowBodySchema>;

export const ShowListQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  hostId: Type.Optional(IdSchema),
});

export type ShowListQuery = Static<typeof ShowListQuerySchema>;

export const ShareSlugParamsSchema = Type.Object({
  shareSlug: Type.String({ maxLength: 64 }),
});

const EndReasonSchema = createEnumSchema(['host', 'moderator', 'timeout'], {
  title: 'ShowEndReason',
});

export type EndReason = Static<typeof EndReasonSchema>;

export const ShowPreviewSchema = Type.Object(
  {
    id: IdSchema,
    hostId: IdSchema,
    host: UserSchema,
    title: Type.String(),
    status: createEnumSchema(['scheduled', 'live', 'ended']),
    coverPhoto: createNullableSchema(PhotoSchema),
    itemCount: Type.Integer(),
    viewerCount: Type.Integer(),
    scheduledAt: createNullableSchema(TimestampSchema),
    startedAt: createNullableSchema(TimestampSchema),
  },
  { title: 'ShowPreview' },
);

export type ShowPreview = Static<typeof ShowPreviewSchema>;

export const LiveShowSchema = Type.Object(
  {
    ...ShowPreviewSchema.properties,
    playbackUrl: Type.String({ description: 'Plays while the show is live.' }),
    shareSlug: Type.String(),
    shareUrl: Type.String(),
    items: Type.Array(ItemSchema),
    pinnedItemIds: Type.Array(IdSchema),
    endedAt: createNullableSchema(TimestampSchema),
    endReason: createNullableSchema(EndReasonSchema),
    isViewerExcluded: Type.Boolean({
      description: 'The host removed the caller, or one has blocked the other.',
    }),
  },
  { title: 'LiveShow' },
);

export type LiveShow = Static<typeof LiveShowSchema>;

export const ShowIngestSchema = Type.Object(
  { url: Type.String(), streamKey: Type.String() },
  { title: 'ShowIngest' },
);

export type ShowIngest = Static<typeof ShowIngestSchema>;

export const ShowSummarySchema = Type.Object(
  {
    durationSeconds: Type.Integer(),
    totalViewerCount: Type.Integer(),
    peakViewerCount: Type.Integer(),
    messageCount: Type.Integer(),
    soldItemCount: Type.Integer(),
    salesMinor: Type.Integer(),
  },
  { title: 'ShowSummary' },
);

export type ShowSummary = Static<typeof ShowSummarySchema>;

export const ShowMessageBodySchema = Type.Object({
  text: createTextSchema({ minLength: 1, maxLength: 200 }),
});

export const ShowMessageSchema = Type.Object(
  {
    id: IdSchema,
    showId: IdSchema,
    sender: UserSchema,
    text: Type.String(),
    createdAt: TimestampSchema,
  },
  { title: 'ShowMessage' },
);

export type ShowMessage = Static<typeof ShowMessageSchema>;
