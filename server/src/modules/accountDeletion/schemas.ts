import { type Static, Type } from 'typebox';
import { createEnumSchema, IdSchema } from '../../http/schemas.ts';
import { CurrentPasswordSchema } from '../auth/schemas.ts';

const DeletionBlockerSchema = Type.Object(
  {
    type: createEnumSchema(['order', 'checkout']),
    id: IdSchema,
    role: createEnumSchema(['buyer', 'seller']),
    /** The title of the first item. */
    title: Type.String(),
    itemIds: Type.Array(IdSchema),
  },
  { title: 'DeletionBlocker' },
);

export type DeletionBlocker = Static<typeof DeletionBlockerSchema>;

export const DeletionPreviewSchema = Type.Object(
  {
    blockers: Type.Array(DeletionBlockerSchema),
    availableMinor: Type.Integer(),
    payoutReady: Type.Boolean(),
  },
  { title: 'DeletionPreview' },
);

export type DeletionPreview = Static<typeof DeletionPreviewSchema>;

export const DeletionBodySchema = Type.Object({
  password: CurrentPasswordSchema,
});
