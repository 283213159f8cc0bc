import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { Type } from 'typebox';

const ErrorSchema = Type.Object(
  {
    code: Type.String(),
    message: Type.String(),
    fieldErrors: Type.Optional(
      Type.Object({}, { additionalProperties: Type.String() }),
    ),
  },
  { title: 'ErrorBody' },
);

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.0.3',
    info: { title: 'Rehang API', version: '1.0.0' },
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform: ({ schema, url, route }) => ({
    url,
    schema: {
      ...schema,
      security: route.config?.access === 'public' ? [] : [{ sessionToken: [] }],
      response: { default: ErrorSchema, ...(schema?.response ?? {}) },
    },
  }),
};
