import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { CurrentPasswordSchema } from '../auth/schemas.ts';

export const WithdrawalBodySchema = Type.Object(
  {
    amountMinor: Type.Integer({
      minimum: 1,
      errorMessage: 'Enter an amount of at least £0.01.',
    }),
    password: CurrentPasswordSchema,
  },
  { title: 'WithdrawalBody' },
);

export type WithdrawalBody = Static<typeof WithdrawalBodySchema>;

export const WithdrawalSchema = Type.Object(
  {
    id: IdSchema,
    amountMinor: Type.Integer(),
    status: createEnumSchema(['pending', 'paid', 'failed']),
    createdAt: TimestampSchema,
  },
  { title: 'Withdrawal' },
);

export type Withdrawal = Static<typeof WithdrawalSchema>;

export const PayoutAccountSchema = Type.Object(
  { bankLast4: createNullableSchema(Type.String()) },
  {
    title: 'PayoutAccount',
    description: '`bankLast4` is null until the user finishes onboarding.',
  },
);

export type PayoutAccount = Static<typeof PayoutAccountSchema>;

export const OnboardingBodySchema = Type.Object(
  { password: Type.Optional(CurrentPasswordSchema) },
  {
    title: 'OnboardingBody',
    description: '`password` is required to replace existing bank details.',
  },
);

export const OnboardingLinkSchema = Type.Object(
  { url: Type.String() },
  { title: 'OnboardingLink' },
);
