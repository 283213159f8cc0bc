import { queryOptionalRow, sql } from '../../../src/database/query.ts';
import { VERIFICATION_OUTCOMES } from '../FakeIdentityProvider.ts';
import type { FormLoader } from './hostedForm.ts';
import type { PageContent } from './renderPage.ts';

const CONTENT: PageContent = {
  title: 'Verify your identity',
  description:
    'A real check would take you through these steps. Here, you choose the result.',
  steps: [
    'Photograph your passport or driving licence',
    'Take a selfie in good light',
    'Get your result, usually in a minute',
  ],
  buttons: [
    { label: 'Pass the check', value: 'passed' },
    { label: 'Send for review', value: 'needs_review' },
    { label: 'Fail the check', value: 'failed' },
  ],
};

export const loadIdentityForm: FormLoader = async (
  { pool, identity },
  pageId,
) => {
  const verification = await queryOptionalRow<{ reference: string }>(
    pool,
    sql`
      SELECT reference FROM fake_providers.verifications
      WHERE page_id = ${pageId} AND status = 'pending'
    `,
  );

  return (
    verification && {
      content: CONTENT,

      async submitValues(values) {
        await identity.completeVerification(
          verification.reference,
          VERIFICATION_OUTCOMES.find(outcome => outcome === values.outcome) ??
            'failed',
        );
        return undefined;
      },
    }
  );
};
