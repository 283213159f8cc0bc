import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../src/database/query.ts';
import type {
  Payment,
  PaymentProvider,
  PaymentStatus,
} from '../../src/providers/PaymentProvider.ts';
import { createFakeCardVault, type FakeCardVault } from './fakeCardVault.ts';
import type { FakeContext } from './fakeContext.ts';
import { parseWebhook } from './webhooks.ts';

export interface FakePayment extends Payment {
  reference: string;
  userId: string;
}

export interface FakePaymentProvider extends PaymentProvider, FakeCardVault {
  /** Does what the user does on the 3-D Secure page. */
  completeChallenge(reference: string, isApproved: boolean): Promise<void>;
  listPayments(): Promise<FakePayment[]>;
}

export function createFakePaymentProvider(
  context: FakeContext,
): FakePaymentProvider {
  const { pool, pageBaseUrl, runCall, emitWebhook } = context;
  const paymentColumns = sql`
    id, reference, user_id, status, amount_minor, refunded_minor,
    CASE status WHEN 'captured' THEN amount_minor ELSE 0 END AS captured_minor,
    CASE status WHEN 'requires_action' THEN ${pageBaseUrl} || '/challenge/' || id END AS action_url
  `;

  function buildPaymentQuery(reference: string): Sql {
    return sql`SELECT ${paymentColumns} FROM fake_providers.payments WHERE reference = ${reference}`;
  }

  async function applyChange(reference: string, statement: Sql): Promise<void> {
    if ((await executeStatement(pool, statement)) > 0) {
      await emitWebhook({ subject: 'payment', reference });
    }
  }

  function changeStatus(
    reference: string,
    fromStatuses: PaymentStatus[],
    toStatus: PaymentStatus,
  ): Promise<void> {
    return applyChange(
      reference,
      sql`
        UPDATE fake_providers.payments SET status = ${toStatus}
        WHERE reference = ${reference} AND status = ANY(${fromStatuses})
      `,
    );
  }

  return {
    ...createFakeCardVault(context),
    parseWebhook,

    authorizePayment: ({ reference, userId, cardToken, amountMinor }) =>
      runCall('authorizePayment', async isRefused => {
        const cardStatus = sql`
          SELECT authorization_status FROM fake_providers.card_setups
          WHERE card_token = ${cardToken} AND user_id = ${userId} AND NOT ${isRefused}
        `;
        await applyChange(
          reference,
          sql`
            INSERT INTO fake_providers.payments (reference, user_id, amount_minor, status)
            VALUES (${reference}, ${userId}, ${amountMinor}, coalesce((${cardStatus}), 'declined'))
            ON CONFLICT DO NOTHING
          `,
        );

        return queryRow(pool, buildPaymentQuery(reference));
      }),

    capturePayment: ({ reference }) =>
      runCall('capturePayment', async isRefused => {
        const status = isRefused ? 'cancelled' : 'captured';
        await changeStatus(reference, ['authorized'], status);
        return queryRow(pool, buildPaymentQuery(reference));
      }),

    cancelPayment: ({ reference }) =>
      runCall('cancelPayment', async () => {
        await changeStatus(
          reference,
          ['requires_action', 'authorized'],
          'cancelled',
        );
        return queryOptionalRow(pool, buildPaymentQuery(reference));
      }),

    refundPayment: ({ reference, idempotencyKey, amountMinor }) =>
      runCall('refundPayment', async isRefused => {
        const isAccepted = sql`
          NOT ${isRefused} AND status = 'captured' AND refunded_minor + ${amountMinor} <= amount_minor
        `;
        await applyChange(
          reference,
          sql`
            UPDATE fake_providers.payments
            SET refunded_minor = refunded_minor + CASE WHEN ${isAccepted} THEN ${amountMinor} ELSE 0 END,
              refund_statuses = refund_statuses || jsonb_build_object(
                ${idempotencyKey}::text, CASE WHEN ${isAccepted} THEN 'succeeded' ELSE 'refused' END
              )
            WHERE reference = ${reference} AND NOT refund_statuses ? ${idempotencyKey}
          `,
        );
        const refund = await queryOptionalRow<{ status: string }>(
          pool,
          sql`
            SELECT refund_statuses ->> ${idempotencyKey} AS status
            FROM fake_providers.payments WHERE reference = ${reference}
          `,
        );

        return refund?.status === 'succeeded'
          ? { status: 'succeeded' }
          : { status: 'refused', reason: 'the card issuer refused the refund' };
      }),

    getPayment: reference =>
      runCall('getPayment', () =>
        queryOptionalRow(pool, buildPaymentQuery(reference)),
      ),

    completeChallenge: (reference, isApproved) =>
      changeStatus(
        reference,
        ['requires_action'],
        isApproved ? 'authorized' : 'declined',
      ),

    listPayments: () =>
      queryRows(
        pool,
        sql`SELECT ${paymentColumns} FROM fake_providers.payments ORDER BY reference::bigint`,
      ),
  };
}
