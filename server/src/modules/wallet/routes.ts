import type { Context } from '../../context.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { getUserId } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { SignatureQuerySchema } from '../media/schemas.ts';
import { selectBalances } from './queries.ts';
import {
  StatementLinkSchema,
  WalletSchema,
  WalletTransactionSchema,
} from './schemas.ts';
import { listWalletTransactions } from './service.ts';
import {
  createStatementUrl,
  getStatementKey,
  renderStatement,
} from './statement.ts';

const tags = ['Wallet'];

export function registerWalletRoutes(app: App, context: Context): void {
  app.get(
    '/wallet',
    {
      schema: {
        operationId: 'getWallet',
        tags,
        response: { 200: WalletSchema },
      },
    },
    request => selectBalances(context.pool, getUserId(request)),
  );

  app.get(
    '/wallet/transactions',
    {
      schema: {
        operationId: 'listWalletTransactions',
        tags,
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(WalletTransactionSchema) },
      },
    },
    request =>
      listWalletTransactions(context, getUserId(request), request.query),
  );

  app.post(
    '/wallet/statement-links',
    {
      schema: {
        operationId: 'createStatementLink',
        response: { 201: StatementLinkSchema },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send({ url: createStatementUrl(context, getUserId(request)) }),
  );

  app.get(
    `/media/${getStatementKey(':id')}`,
    {
      config: { access: 'public' },
      schema: {
        operationId: 'downloadStatement',
        params: IdParamsSchema,
        querystring: SignatureQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const statement = await renderStatement(context, params.id, query);

      return reply
        .type('text/csv; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(statement);
    },
  );
}
