import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdParamsSchema, NoContentSchema } from '../../http/schemas.ts';
import { getSession, getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { listDevices, signOutDevice, signOutOtherDevices } from './devices.ts';
import { DeviceSchema } from './schemas.ts';

export function registerDeviceRoutes(app: App, context: Context): void {
  app.get(
    '/me/devices',
    {
      schema: {
        operationId: 'listDevices',
        tags: ['Devices'],
        response: { 200: Type.Object({ items: Type.Array(DeviceSchema) }) },
      },
    },
    async request => ({
      items: await listDevices(context, getSession(request)),
    }),
  );

  app.delete(
    '/me/devices',
    {
      schema: {
        operationId: 'signOutOtherDevices',
        tags: ['Devices'],
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await signOutOtherDevices(context, getSession(request));
      reply.code(204);
    },
  );

  app.delete(
    '/me/devices/:id',
    {
      schema: {
        operationId: 'signOutDevice',
        tags: ['Devices'],
        params: IdParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await signOutDevice(context, getUserId(request), request.params.id);
      reply.code(204);
    },
  );
}
