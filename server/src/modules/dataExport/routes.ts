import type { Context } from '../../context.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { countAddressAttempt } from '../auth/attemptLimits.ts';
import { CredentialsBodySchema } from '../auth/schemas.ts';
import { authenticateSuspendedUser } from '../auth/service.ts';
import { SignatureQuerySchema } from '../media/schemas.ts';
import { ExportLinkSchema } from './schemas.ts';
import {
  createExportLink,
  EXPORT_FILE_NAME,
  getExportKey,
  renderExport,
} from './service.ts';

export function registerDataExportRoutes(app: App, context: Context): void {
  app.post(
    '/me/exports',
    {
      schema: {
        operationId: 'createDataExport',
        response: { 201: ExportLinkSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(createExportLink(context, getUserId(request))),
  );

  app.post(
    '/suspended-account/exports',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'exportSuspendedAccount',
        body: CredentialsBodySchema,
        response: { 201: ExportLinkSchema },
      },
    },
    async (request, reply) => {
      await countAddressAttempt(context, request.ip);
      const userId = await authenticateSuspendedUser(context, request.body);
      return reply.code(201).send(createExportLink(context, userId));
    },
  );

  app.get(
    `/media/${getExportKey(':id')}`,
    {
      config: { access: 'public' },
      schema: {
        operationId: 'downloadDataExport',
        params: IdParamsSchema,
        querystring: SignatureQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const content = await renderExport(context, params.id, query);

      return reply
        .type('application/json; charset=utf-8')
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `attachment; filename="${EXPORT_FILE_NAME}"`,
        )
        .send(content);
    },
  );
}
