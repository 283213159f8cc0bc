import { queryOptionalRow, sql } from '../../../src/database/query.ts';
import { formatPrice } from '../../../src/formatting.ts';
import type { FormLoader } from './hostedForm.ts';

export const loadChallengeForm: FormLoader = async (
  { pool, payments },
  pageId,
) => {
  const payment = await queryOptionalRow<{
    reference: string;
    amountMinor: number;
  }>(
    pool,
    sql`
      SELECT reference, amount_minor FROM fake_providers.payments
      WHERE id = ${pageId} AND status = 'requires_action'
    `,
  );

  return (
    payment && {
      content: {
        title: 'Is this you?',
        description:
          'A real bank would ask for a code or open its app. Here, you choose what it says.',
        summary: {
          label: 'Payment to Rehang',
          value: formatPrice(payment.amountMinor),
        },
        buttons: [
          { label: 'Approve payment', value: 'approved' },
          { label: 'Decline payment', value: 'declined' },
        ],
      },

      async submitValues({ outcome }) {
        await payments.completeChallenge(
          payment.reference,
          outcome === 'approved',
        );
        return undefined;
      },
    }
  );
};
