import type { Context } from '../../context.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import {
  selectNotificationPreferences,
  updateNotificationPreference,
} from './notificationPreferences.ts';
import { updateProfile } from './profile.ts';
import {
  AccountSchema,
  NotificationPreferenceBodySchema,
  NotificationPreferencesSchema,
  ProfileBodySchema,
  UserSchema,
} from './schemas.ts';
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

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateProfile',
        tags: ['Account', 'Users'],
        body: ProfileBodySchema,
        response: { 200: AccountSchema },
      },
    },
    request => updateProfile(context, getUserId(request), request.body),
  );

  app.get(
    '/me/notification-preferences',
    {
      schema: {
        operationId: 'getNotificationPreferences',
        response: { 200: NotificationPreferencesSchema },
      },
    },
    request => selectNotificationPreferences(context.pool, getUserId(request)),
  );

  app.patch(
    '/me/notification-preferences',
    {
      schema: {
        operationId: 'updateNotificationPreference',
        body: NotificationPreferenceBodySchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await updateNotificationPreference(
        context.pool,
        getUserId(request),
        request.body,
      );
      reply.code(204);
    },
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
