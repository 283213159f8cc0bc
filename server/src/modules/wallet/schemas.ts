import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema } from '../media/schemas.ts';

export const WalletSchema = Type.Object(
  { availableMinor: Type.Integer(), pendingMinor: Type.Integer() },
  { title: 'Wallet' },
);

export type Wallet = Static<typeof WalletSchema>;

export const WalletTransactionSchema = Type.Object(
  {
    id: IdSchema,
    status: createEnumSchema(
      [
        'sale_pending',
        'sale_released',
        'sale_refunded',
        'withdrawal_pending',
        'withdrawal_paid',
        'withdrawal_failed',
      ],
      { title: 'WalletTransactionStatus' },
    ),
    amountMinor: Type.Integer({ description: 'Always positive.' }),
    title: Type.String(),
    photo: createNullableSchema(PhotoSchema),
    orderId: createNullableSchema(IdSchema),
    createdAt: TimestampSchema,
  },
  {
    title: 'WalletTransaction',
    description: 'A sale or a withdrawal, as of its latest wallet entry.',
  },
);

export type WalletTransaction = Static<typeof WalletTransactionSchema>;

export const StatementLinkSchema = Type.Object(
  {
    url: Type.String({
      description: 'Signed, and valid for 15 to 30 minutes.',
    }),
  },
  { title: 'StatementLink' },
);
