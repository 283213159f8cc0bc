import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import { CategorySchema } from '../items/schemas.ts';
import { SIZE_PREFERENCE_FILTERS } from './schemas.ts';

export const FeedQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  category: Type.Optional(CategorySchema),
  ...SIZE_PREFERENCE_FILTERS,
});

export type FeedQuery = Static<typeof FeedQuerySchema>;

export const PersonalizedFeedQuerySchema = Type.Object({
  ...FeedQuerySchema.properties,
  /** `<rank>_<id>_<last favourite id>`. */
  cursor: Type.Optional(
    Type.String({ pattern: '^[0-9]{1,18}_[0-9]{1,18}_[0-9]{1,18}$' }),
  ),
});
