import type { Context } from '../../context.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { selectAddresses } from './queries.ts';
import { AddressBodySchema, AddressSchema } from './schemas.ts';
import { createAddress, removeAddress, replaceAddress } from './service.ts';

const tags = ['Addresses'];

export function registerAddressRoutes(app: App, context: Context): void {
  app.get(
    '/addresses',
    {
      schema: {
        operationId: 'listAddresses',
        tags,
        response: { 200: createPageSchema(AddressSchema) },
      },
    },
    async request => ({
      items: await selectAddresses(context.pool, getUserId(request)),
      nextCursor: null,
    }),
  );

  app.post(
    '/addresses',
    {
      schema: {
        operationId: 'createAddress',
        tags,
        body: AddressBodySchema,
        response: { 201: AddressSchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(await createAddress(context, getUserId(request), request.body)),
  );

  app.put(
    '/addresses/:id',
    {
      schema: {
        operationId: 'replaceAddress',
        tags,
        params: IdParamsSchema,
        body: AddressBodySchema,
        response: { 200: AddressSchema },
      },
    },
    request =>
      replaceAddress(
        context,
        getUserId(request),
        request.params.id,
        request.body,
      ),
  );

  app.delete(
    '/addresses/:id',
    {
      schema: {
        operationId: 'removeAddress',
        tags,
        params: IdParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await removeAddress(context, getUserId(request), request.params.id);
      reply.code(204);
    },
  );
}
