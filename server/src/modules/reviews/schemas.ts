import { type Static, Type } from 'typebox';
import {
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { OrderRoleSchema } from '../orders/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

export const ReviewBodySchema = Type.Object(
  {
    stars: Type.Integer({
      minimum: 1,
      maximum: 5,
      errorMessage: 'Choose 1 to 5 stars.',
    }),
    text: Type.Optional(createTextSchema({ maxLength: 500 })),
  },
  { title: 'ReviewBody' },
);

export type ReviewBody = Static<typeof ReviewBodySchema>;

export const ReviewSchema = Type.Object(
  {
    id: IdSchema,
    orderId: IdSchema,
    authorId: IdSchema,
    subjectId: IdSchema,
    stars: Type.Integer(),
    text: Type.String(),
    createdAt: TimestampSchema,
    author: UserSchema,
    authorRole: OrderRoleSchema,
  },
  { title: 'Review' },
);

export type Review = Static<typeof ReviewSchema>;
