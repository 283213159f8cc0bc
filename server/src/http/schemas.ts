import {
  type Static,
  type TSchema,
  type TSchemaOptions,
  type TString,
  type TStringOptions,
  type TUnsafe,
  Type,
} from 'typebox';

/** A positive bigint, short enough never to overflow its column. */
export const IdSchema = Type.String({ pattern: '^[1-9][0-9]{0,17}$' });

export const IdParamsSchema = Type.Object({ id: IdSchema });

/** For responses: the serialiser writes a Date as ISO 8601 UTC. */
export const TimestampSchema = Type.Unsafe<Date>({
  type: 'string',
  format: 'date-time',
});

export const NoContentSchema = Type.Unsafe<undefined>({ type: 'null' });

export const IdempotencyKeySchema = Type.String({
  minLength: 1,
  maxLength: 128,
});

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
  options: TSchemaOptions = {},
): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: values, ...options });
}

/** Unlike a union with null, this needs no validation while serialising. */
export function createNullableSchema<Schema extends TSchema>(
  schema: Schema,
): TUnsafe<Static<Schema> | null> {
  const { enum: values } = schema as { enum?: unknown[] };

  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    nullable: true,
    ...(values && { enum: [...values, null] }),
  });
}

/** Typed text, trimmed before validation. Lengths count Unicode code points. */
export function createTextSchema(options: TStringOptions): TString {
  return Type.String({ transform: ['trim'], ...options });
}
