import type { Context } from '../../context.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { AccountSchema, UserSchema } from './schemas.ts';
import { getAccount, getUser } from './service.ts';

export function registerUserRoutes(app: App, context: Context): void {
  app.get(
    '/me',
    {
      schema: {
        operationId: 'getAccount',
        tags: ['Account'],
        response: { 200: AccountSchema },
      },
    },
    request => getAccount(context, getUserId(request)),
  );

  app.get(
    '/users/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getUser',
        tags: ['Users'],
        params: IdParamsSchema,
        response: { 200: UserSchema },
      },
    },
    request => getUser(context, request.params.id),
  );
}
