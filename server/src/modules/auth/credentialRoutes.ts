import type { Context } from '../../context.ts';
import { NoContentSchema } from '../../http/schemas.ts';
import { getSession, getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { AccountSchema } from '../users/schemas.ts';
import { countAddressAttempt } from './attemptLimits.ts';
import { requestCode } from './codes.ts';
import {
  changeEmail,
  requestEmailVerification,
  verifyEmail,
} from './emailService.ts';
import { changePassword, resetPassword } from './passwordService.ts';
import {
  AuthResultSchema,
  EmailChangeBodySchema,
  EmailVerificationBodySchema,
  PasswordChangeBodySchema,
  PasswordResetBodySchema,
  PasswordResetCodeBodySchema,
} from './schemas.ts';

export function registerEmailRoutes(app: App, context: Context): void {
  app.post(
    '/me/email/codes',
    {
      schema: {
        operationId: 'requestEmailVerification',
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await requestEmailVerification(context, getUserId(request));
      reply.code(204);
    },
  );

  app.post(
    '/me/email/verification',
    {
      schema: {
        operationId: 'verifyEmail',
        tags: ['Account'],
        body: EmailVerificationBodySchema,
        response: { 200: AccountSchema },
      },
    },
    request => verifyEmail(context, getUserId(request), request.body.code),
  );

  app.put(
    '/me/email',
    {
      schema: {
        operationId: 'changeEmail',
        tags: ['Account'],
        body: EmailChangeBodySchema,
        response: { 200: AccountSchema },
      },
    },
    request => changeEmail(context, getUserId(request), request.body),
  );
}

export function registerPasswordRoutes(app: App, context: Context): void {
  app.post(
    '/auth/password-reset/codes',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestPasswordReset',
        body: PasswordResetCodeBodySchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await countAddressAttempt(context, request.ip);
      await requestCode(context, request.body.email, 'password_reset');
      reply.code(204);
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'resetPassword',
        body: PasswordResetBodySchema,
        response: { 200: AuthResultSchema },
      },
    },
    async request => {
      await countAddressAttempt(context, request.ip);
      return resetPassword(context, request.body);
    },
  );

  app.put(
    '/me/password',
    {
      schema: {
        operationId: 'changePassword',
        tags: ['Devices'],
        body: PasswordChangeBodySchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, getSession(request), request.body);
      reply.code(204);
    },
  );
}
