import { type Static, Type } from 'typebox';
import {
  createNullableSchema,
  createTextSchema,
  IdSchema,
} from '../../http/schemas.ts';

const LineSchema = createTextSchema({ minLength: 1, maxLength: 60 });

export const AddressBodySchema = Type.Object(
  {
    fullName: LineSchema,
    line1: LineSchema,
    line2: Type.Optional(
      createNullableSchema(createTextSchema({ maxLength: 60 })),
    ),
    city: LineSchema,
    postcode: LineSchema,
  },
  { title: 'AddressBody' },
);

export type AddressBody = Static<typeof AddressBodySchema>;

/** An address without an id, as it is copied onto an order. */
export const PostalAddressSchema = Type.Object(
  {
    fullName: Type.String(),
    line1: Type.String(),
    line2: createNullableSchema(Type.String()),
    city: Type.String(),
    postcode: Type.String(),
  },
  { title: 'PostalAddress' },
);

export type PostalAddress = Static<typeof PostalAddressSchema>;

export const AddressSchema = Type.Object(
  { id: IdSchema, ...PostalAddressSchema.properties },
  { title: 'Address' },
);

export type Address = Static<typeof AddressSchema>;
