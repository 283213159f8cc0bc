import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { IdentityStateSchema } from './schemas.ts';
import {
  getIdentityState,
  refreshIdentityState,
  startVerification,
} from './service.ts';

export function registerIdentityRoutes(app: App, context: Context): void {
  app.get(
    '/me/identity',
    {
      schema: {
        operationId: 'getIdentityState',
        tags: ['Identity'],
        response: { 200: IdentityStateSchema },
      },
    },
    request => getIdentityState(context, getUserId(request)),
  );

  app.post(
    '/me/identity/verifications',
    {
      schema: {
        operationId: 'startVerification',
        tags: ['Identity'],
        response: { 200: Type.Object({ url: Type.String() }) },
      },
    },
    request => startVerification(context, getUserId(request)),
  );

  app.post(
    '/me/identity/refresh',
    {
      schema: {
        operationId: 'refreshIdentityState',
        description:
          'Reads the result from the provider, after its page closes.',
        tags: ['Identity', 'Account', 'Users'],
        response: { 200: IdentityStateSchema },
      },
    },
    request => refreshIdentityState(context, getUserId(request)),
  );
}
