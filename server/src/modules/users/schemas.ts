import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';

const BadgeSchema = createEnumSchema(
  ['verified', 'fast_shipper', 'top_rated'],
  {
    title: 'Badge',
  },
);

export type Badge = Static<typeof BadgeSchema>;

/** What anyone may see of a user. */
export const UserSchema = Type.Object(
  {
    id: IdSchema,
    username: Type.String(),
    avatarUrl: createNullableSchema(Type.String()),
    bio: Type.String(),
    verified: Type.Boolean(),
    badges: Type.Array(BadgeSchema),
    ratingAvg: Type.Number(),
    ratingCount: Type.Integer(),
    followerCount: Type.Integer(),
    createdAt: TimestampSchema,
    deletedAt: createNullableSchema(TimestampSchema),
  },
  { title: 'User' },
);

export type User = Static<typeof UserSchema>;

/** What users see of themselves. */
export const AccountSchema = Type.Object(
  {
    ...UserSchema.properties,
    email: Type.String(),
    emailVerified: Type.Boolean(),
    role: createEnumSchema(['user', 'moderator']),
    payoutReady: Type.Boolean(),
  },
  { title: 'Account' },
);

export type Account = Static<typeof AccountSchema>;
