import { addHours } from 'date-fns';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Sql,
  sql,
} from '../../src/database/query.ts';
import type {
  Payout,
  PayoutProvider,
} from '../../src/providers/PayoutProvider.ts';
import type { FakeContext } from './fakeContext.ts';
import { parseWebhook } from './webhooks.ts';

/** A payout that nobody settles becomes `paid` after this long, with no webhook. */
const ARRIVAL_HOURS = 24;

export const TEST_BANK_ACCOUNTS = ['00006789', '00001234'] as const;

export interface FakePayout extends Payout {
  id: string;
  userId: string;
}

export interface FakePayoutProvider extends PayoutProvider {
  /** Does what the user does on the onboarding page. */
  completeOnboarding(userId: string, accountNumber?: string): Promise<void>;
  /** Resolves with false when the payout is unknown, failed or already returned. */
  settlePayout(
    reference: string,
    status: 'paid' | 'returned',
  ): Promise<boolean>;
  listPayouts(): Promise<FakePayout[]>;
}

export function createFakePayoutProvider({
  pool,
  clock,
  pageBaseUrl,
  runCall,
  emitWebhook,
}: FakeContext): FakePayoutProvider {
  function buildPayoutQuery(condition: Sql): Sql {
    return sql`
      SELECT reference AS id, user_id, amount_minor,
        CASE WHEN status = 'pending' AND arrives_at <= ${clock.now()} THEN 'paid' ELSE status END AS status
      FROM fake_providers.payouts
      WHERE ${condition}
      ORDER BY arrives_at DESC
    `;
  }

  return {
    parseWebhook,

    createOnboardingLink: userId =>
      runCall('createOnboardingLink', async () => {
        const { pageId } = await queryRow<{ pageId: string }>(
          pool,
          sql`INSERT INTO fake_providers.onboarding_links (user_id) VALUES (${userId}) RETURNING page_id`,
        );

        return { url: `${pageBaseUrl}/bank-account/${pageId}` };
      }),

    getPayoutAccount: userId =>
      runCall('getPayoutAccount', () =>
        queryOptionalRow(
          pool,
          sql`SELECT bank_last4 FROM fake_providers.payout_accounts WHERE user_id = ${userId}`,
        ),
      ),

    createPayout: ({ reference, userId, amountMinor }) =>
      runCall('createPayout', async isRefused => {
        const isAccepted = sql`
          NOT ${isRefused} AND EXISTS (SELECT FROM fake_providers.payout_accounts WHERE user_id = ${userId})
        `;
        const insertedCount = await executeStatement(
          pool,
          sql`
            INSERT INTO fake_providers.payouts (reference, user_id, amount_minor, arrives_at, status)
            VALUES (
              ${reference}, ${userId}, ${amountMinor}, ${addHours(clock.now(), ARRIVAL_HOURS)},
              CASE WHEN ${isAccepted} THEN 'pending' ELSE 'failed' END
            )
            ON CONFLICT DO NOTHING
          `,
        );

        if (insertedCount > 0) {
          await emitWebhook({ subject: 'payout', reference });
        }

        return queryRow(pool, buildPayoutQuery(sql`reference = ${reference}`));
      }),

    getPayout: reference =>
      runCall('getPayout', () =>
        queryOptionalRow(pool, buildPayoutQuery(sql`reference = ${reference}`)),
      ),

    async completeOnboarding(userId, accountNumber = TEST_BANK_ACCOUNTS[0]) {
      await executeStatement(
        pool,
        sql`
          WITH used_links AS (DELETE FROM fake_providers.onboarding_links WHERE user_id = ${userId})
          INSERT INTO fake_providers.payout_accounts (user_id, bank_last4)
          VALUES (${userId}, ${accountNumber.slice(-4)})
          ON CONFLICT (user_id) DO UPDATE SET bank_last4 = excluded.bank_last4
        `,
      );
      await emitWebhook({ subject: 'payout_account', reference: userId });
    },

    async settlePayout(reference, status) {
      const updatedCount = await executeStatement(
        pool,
        sql`
          UPDATE fake_providers.payouts SET status = ${status}
          WHERE reference = ${reference} AND status IN ('pending', 'paid')
        `,
      );

      if (updatedCount > 0) {
        await emitWebhook({ subject: 'payout', reference });
      }

      return updatedCount > 0;
    },

    listPayouts: () => queryRows(pool, buildPayoutQuery(sql`true`)),
  };
}
