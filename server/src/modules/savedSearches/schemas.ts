import { type Static, Type } from 'typebox';
import {
  createNullableSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { SearchFiltersSchema, SearchTextSchema } from '../search/schemas.ts';

export const SavedSearchBodySchema = Type.Object({
  query: Type.Optional(SearchTextSchema),
  filters: SearchFiltersSchema,
});

export type SavedSearchBody = Static<typeof SavedSearchBodySchema>;

export const SavedSearchSchema = Type.Object(
  {
    id: IdSchema,
    userId: IdSchema,
    title: Type.String(),
    query: createNullableSchema(Type.String()),
    filters: SearchFiltersSchema,
    newItemCount: Type.Integer(),
    lastNotifiedAt: createNullableSchema(TimestampSchema),
    createdAt: TimestampSchema,
  },
  { title: 'SavedSearch' },
);

export type SavedSearch = Static<typeof SavedSearchSchema>;
