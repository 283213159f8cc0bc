import { type Static, Type } from 'typebox';
import {
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

export const QueueCountsSchema = Type.Object(
  {
    claims: Type.Integer(),
    verifications: Type.Integer(),
    shows: Type.Integer(),
    listings: Type.Integer(),
    other: Type.Integer(),
    flags: Type.Integer(),
  },
  {
    title: 'QueueCounts',
    description: 'The open cases that the calling moderator may decide.',
  },
);

export type QueueCounts = Static<typeof QueueCountsSchema>;

export const SuspensionSchema = Type.Object(
  {
    id: IdSchema,
    user: UserSchema,
    reason: Type.String(),
    createdAt: TimestampSchema,
  },
  { title: 'Suspension', description: "`id` is the user's." },
);

export type Suspension = Static<typeof SuspensionSchema>;

export const FlagSchema = Type.Object(
  {
    id: IdSchema,
    type: Type.String(),
    description: Type.String(),
    users: Type.Array(UserSchema, {
      description: "The flagged user, or the order's buyer and seller.",
    }),
    order: createNullableSchema(
      Type.Object({
        title: Type.String(),
        totalMinor: Type.Integer(),
        paymentIntentId: Type.String(),
        trackingNo: createNullableSchema(Type.String()),
      }),
    ),
    createdAt: TimestampSchema,
  },
  { title: 'ModeratorFlag' },
);

export type Flag = Static<typeof FlagSchema>;

export const AuditEntrySchema = Type.Object(
  {
    id: IdSchema,
    moderator: UserSchema,
    action: Type.String(),
    subjectType: Type.String(),
    subjectId: IdSchema,
    subjectTitle: createNullableSchema(Type.String()),
    affectedUser: createNullableSchema(UserSchema),
    reason: Type.String(),
    createdAt: TimestampSchema,
  },
  { title: 'AuditEntry' },
);

export type AuditEntry = Static<typeof AuditEntrySchema>;
