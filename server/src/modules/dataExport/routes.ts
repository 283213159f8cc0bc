import { Type } from 'typebox';
import type { Context } from '../../context.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { SignatureQuerySchema } from '../media/schemas.ts';
import {
  createExportUrl,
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
        response: {
          201: Type.Object({ url: Type.String(), fileName: Type.String() }),
        },
      },
    },
    async (request, reply) =>
      reply.code(201).send({
        url: createExportUrl(context, getUserId(request)),
        fileName: EXPORT_FILE_NAME,
      }),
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
