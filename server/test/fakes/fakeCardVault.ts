import { randomUUID } from 'node:crypto';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  sql,
} from '../../src/database/query.ts';
import type {
  PaymentProvider,
  ProviderCard,
} from '../../src/providers/PaymentProvider.ts';
import type { FakeContext } from './fakeContext.ts';
import { AUTHORIZATION_STATUSES, type TestCardNumber } from './testCards.ts';

export interface FakeCardVault extends Pick<
  PaymentProvider,
  'createCardSetup' | 'getCardSetup' | 'removeCard'
> {
  /** Does what the user does on the card entry page. */
  enterCard(
    reference: string,
    cardNumber: TestCardNumber,
    expiry?: Pick<ProviderCard, 'expiryMonth' | 'expiryYear'>,
  ): Promise<void>;
}

export function createFakeCardVault({
  pool,
  clock,
  pageBaseUrl,
  runCall,
}: FakeContext): FakeCardVault {
  return {
    createCardSetup: ({ reference, userId }) =>
      runCall('createCardSetup', async () => {
        const { pageId } = await queryRow<{ pageId: string }>(
          pool,
          sql`
            INSERT INTO fake_providers.card_setups (reference, user_id)
            VALUES (${reference}, ${userId})
            ON CONFLICT (reference) DO UPDATE SET reference = excluded.reference
            RETURNING page_id
          `,
        );

        return { url: `${pageBaseUrl}/card/${pageId}` };
      }),

    getCardSetup: reference =>
      runCall('getCardSetup', async () => {
        const row = await queryOptionalRow<{ card: ProviderCard | null }>(
          pool,
          sql`SELECT card FROM fake_providers.card_setups WHERE reference = ${reference}`,
        );

        return row?.card
          ? { status: 'succeeded', card: row.card }
          : row && { status: 'pending' };
      }),

    removeCard: cardToken =>
      runCall('removeCard', async () => {
        await executeStatement(
          pool,
          sql`DELETE FROM fake_providers.card_setups WHERE card_token = ${cardToken}`,
        );
      }),

    async enterCard(
      reference,
      cardNumber,
      expiry = { expiryMonth: 12, expiryYear: clock.now().getFullYear() + 3 },
    ) {
      const card: ProviderCard = {
        token: randomUUID(),
        brand: 'Visa',
        last4: cardNumber.slice(-4),
        ...expiry,
      };

      await executeStatement(
        pool,
        sql`
          UPDATE fake_providers.card_setups
          SET card = ${JSON.stringify(card)}, card_token = ${card.token},
            authorization_status = ${AUTHORIZATION_STATUSES[cardNumber]}
          WHERE reference = ${reference} AND card IS NULL
        `,
      );
    },
  };
}
