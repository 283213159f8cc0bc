import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoUrlSchema } from '../media/schemas.ts';
import { NOTIFICATION_TOPICS } from '../notifications/schemas.ts';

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

/** An absent field keeps its value. A null `avatarUrl` removes the photo. */
export const ProfileBodySchema = Type.Object({
  avatarUrl: Type.Optional(createNullableSchema(PhotoUrlSchema)),
  bio: Type.Optional(createTextSchema({ maxLength: 300 })),
});

export type ProfileBody = Static<typeof ProfileBodySchema>;

const NotificationTopicSchema = createEnumSchema(NOTIFICATION_TOPICS, {
  title: 'NotificationTopic',
});

export const NotificationPreferencesSchema = Type.Object(
  {
    mutedPushTopics: Type.Array(NotificationTopicSchema),
    mutedEmailTopics: Type.Array(NotificationTopicSchema),
  },
  { title: 'NotificationPreferences' },
);

export type NotificationPreferences = Static<
  typeof NotificationPreferencesSchema
>;

export const NotificationPreferenceBodySchema = Type.Object({
  channel: createEnumSchema(['push', 'email']),
  topic: NotificationTopicSchema,
  isEnabled: Type.Boolean(),
});

export type NotificationPreferenceBody = Static<
  typeof NotificationPreferenceBodySchema
>;
