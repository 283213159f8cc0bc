import { type Static, Type } from 'typebox';
import {
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema, type StoredPhoto } from '../media/schemas.ts';

/** The subjects that a user can mute. */
export const NOTIFICATION_TOPICS = [
  'messages',
  'price_drops',
  'saved_searches',
  'shows',
] as const;

export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

export interface NewNotification {
  userId: string;
  /** Stable snake_case, such as `order_paid`. */
  type: string;
  title: string;
  body: string;
  /** The app screen that the notification opens, such as `/orders/42`. */
  path: string;
  listingPhoto?: StoredPhoto;
  /** Absent for orders, money and account safety, which cannot be muted. */
  topic?: NotificationTopic;
  shouldEmail: boolean;
}

export const NotificationSchema = Type.Object(
  {
    id: IdSchema,
    type: Type.String(),
    title: Type.String(),
    body: Type.String(),
    path: Type.String(),
    photo: createNullableSchema(PhotoSchema),
    isPushEnabled: Type.Boolean(),
    isRead: Type.Boolean(),
    createdAt: TimestampSchema,
  },
  { title: 'Notification' },
);

export type Notification = Static<typeof NotificationSchema>;
