import type { Context } from '../../context.ts';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import { NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { DELETION_PAGE } from './deletionPage.ts';
import { DeletionBodySchema, DeletionPreviewSchema } from './schemas.ts';
import { deleteAccount, getDeletionPreview } from './service.ts';

const DELETION_PAGE_PATH = '/delete-account';

export function registerAccountDeletionRoutes(
  app: App,
  context: Context,
): void {
  app.get(
    '/me/deletion',
    {
      schema: {
        operationId: 'getDeletionPreview',
        tags: ['Account', 'Orders', 'Wallet'],
        response: { 200: DeletionPreviewSchema },
      },
    },
    request => getDeletionPreview(context, getUserId(request)),
  );

  app.delete(
    '/me',
    {
      schema: {
        operationId: 'deleteAccount',
        description:
          'Answers 409 `deletion_blocked`, with `blockers`, while an order or checkout is open.',
        body: DeletionBodySchema,
        response: { 202: NoContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, getUserId(request), request.body.password);
      reply.code(202);
    },
  );

  app.get(
    DELETION_PAGE_PATH,
    {
      config: { access: 'public' },
      schema: { operationId: 'getAccountDeletionPage' },
    },
    (_, reply) =>
      sendHtmlPage(reply, {
        ...DELETION_PAGE,
        url: context.config.PUBLIC_URL + DELETION_PAGE_PATH,
      }),
  );
}
