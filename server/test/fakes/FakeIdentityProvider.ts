import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../src/database/query.ts';
import type {
  IdentityProvider,
  Verification,
} from '../../src/providers/IdentityProvider.ts';
import type { FakeContext } from './fakeContext.ts';
import { parseWebhook } from './webhooks.ts';

export const VERIFICATION_OUTCOMES = [
  'passed',
  'failed',
  'needs_review',
] as const;

const REASONS: Record<Verification['status'], string | null> = {
  pending: null,
  passed: null,
  failed: 'The photo of the document was too blurred to read.',
  needs_review: 'The selfie could not be matched to the document for certain.',
};

export interface FakeIdentityProvider extends IdentityProvider {
  /** Does what the user does on the identity check page. */
  completeVerification(
    reference: string,
    outcome: (typeof VERIFICATION_OUTCOMES)[number],
  ): Promise<void>;
}

export function createFakeIdentityProvider({
  pool,
  pageBaseUrl,
  runCall,
  emitWebhook,
}: FakeContext): FakeIdentityProvider {
  return {
    parseWebhook,

    createVerification: ({ reference, userId }) =>
      runCall('createVerification', async () => {
        const { pageId } = await queryRow<{ pageId: string }>(
          pool,
          sql`
            INSERT INTO fake_providers.verifications (reference, user_id)
            VALUES (${reference}, ${userId})
            ON CONFLICT (reference) DO UPDATE SET reference = excluded.reference
            RETURNING page_id
          `,
        );

        return { url: `${pageBaseUrl}/identity/${pageId}` };
      }),

    getVerification: reference =>
      runCall('getVerification', async () => {
        const row = await queryOptionalRow<Pick<Verification, 'status'>>(
          pool,
          sql`SELECT status FROM fake_providers.verifications WHERE reference = ${reference}`,
        );

        return row && { status: row.status, reason: REASONS[row.status] };
      }),

    redactVerification: reference =>
      runCall('redactVerification', async () => {
        await executeStatement(
          pool,
          sql`DELETE FROM fake_providers.verifications WHERE reference = ${reference}`,
        );
      }),

    async completeVerification(reference, outcome) {
      await executeStatement(
        pool,
        sql`
          UPDATE fake_providers.verifications SET status = ${outcome}
          WHERE reference = ${reference} AND status = 'pending'
        `,
      );
      await emitWebhook({ subject: 'verification', reference });
    },
  };
}
