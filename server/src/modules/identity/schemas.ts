import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { UserSchema } from '../users/schemas.ts';

export const IdentityStateSchema = Type.Object(
  {
    status: createEnumSchema(
      ['not_started', 'processing', 'in_review', 'passed', 'failed'],
      { title: 'IdentityStatus' },
    ),
    reason: createNullableSchema(Type.String()),
  },
  { title: 'IdentityState' },
);

export type IdentityState = Static<typeof IdentityStateSchema>;

/** A check that waits for a moderator. */
export const VerificationCaseSchema = Type.Object(
  {
    id: IdSchema,
    user: UserSchema,
    reason: createNullableSchema(Type.String()),
    previousFailureCount: Type.Integer(),
    createdAt: TimestampSchema,
  },
  { title: 'VerificationCase' },
);

export type VerificationCase = Static<typeof VerificationCaseSchema>;
