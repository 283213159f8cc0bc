import type { Context } from '../../context.ts';
import { NoContentSchema } from '../../http/schemas.ts';
import { getSession } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { countAddressAttempt } from './attemptLimits.ts';
import {
  AuthResultSchema,
  SignInBodySchema,
  SignUpBodySchema,
} from './schemas.ts';
import { signIn, signOut, signUp } from './service.ts';

export function registerAuthRoutes(app: App, context: Context): void {
  app.post(
    '/auth/signup',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'signUp',
        body: SignUpBodySchema,
        response: { 201: AuthResultSchema },
      },
    },
    async (request, reply) => {
      await countAddressAttempt(context, request.ip);
      return reply.code(201).send(await signUp(context, request.body));
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'signIn',
        body: SignInBodySchema,
        response: { 200: AuthResultSchema },
      },
    },
    async request => {
      await countAddressAttempt(context, request.ip);
      return signIn(context, request.body);
    },
  );

  app.post(
    '/auth/logout',
    { schema: { operationId: 'signOut', response: { 204: NoContentSchema } } },
    async (request, reply) => {
      await signOut(context, getSession(request));
      reply.code(204);
    },
  );
}
