import type { Context } from '../../context.ts';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import { NoContentSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { countAddressAttempt } from '../auth/attemptLimits.ts';
import { assertCurrentPassword } from '../auth/passwords.ts';
import { CredentialsBodySchema } from '../auth/schemas.ts';
import { authenticateSuspendedUser } from '../auth/service.ts';
import { DELETION_PAGE } from './deletionPage.ts';
import { DeletionBodySchema, DeletionPreviewSchema } from './schemas.ts';
import { deleteAccount, getDeletionPreview } from './service.ts';

const DELETION_PAGE_PATH = '/delete-account';

const DELETION_ROUTE_SCHEMA = {
  description:
    'Answers 409 `deletion_blocked`, with `blockers`, while an order or checkout is open.',
  response: { 202: NoContentSchema },
};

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
        ...DELETION_ROUTE_SCHEMA,
        operationId: 'deleteAccount',
        body: DeletionBodySchema,
      },
    },
    async (request, reply) => {
      const userId = getUserId(request);
      await assertCurrentPassword(context, userId, request.body.password);
      await deleteAccount(context, userId);
      reply.code(202);
    },
  );

  app.post(
    '/suspended-account/deletion',
    {
      config: { access: 'public' },
      schema: {
        ...DELETION_ROUTE_SCHEMA,
        operationId: 'deleteSuspendedAccount',
        body: CredentialsBodySchema,
      },
    },
    async (request, reply) => {
      await countAddressAttempt(context, request.ip);
      const userId = await authenticateSuspendedUser(context, request.body);
      await deleteAccount(context, userId);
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
