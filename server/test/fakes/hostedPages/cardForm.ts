import { queryOptionalRow, sql } from '../../../src/database/query.ts';
import { TEST_CARDS } from '../testCards.ts';
import { type FormLoader, getDigits } from './hostedForm.ts';
import type { PageContent, Preset } from './renderPage.ts';

function createPreset(label: string, cardNumber: string, now: Date): Preset {
  const groupedNumber = cardNumber.replace(/(\d{4})(?=\d)/g, '$1 ');
  const expiry = `12/${(now.getFullYear() + 3) % 100}`;

  return {
    label,
    detail: groupedNumber,
    values: { cardNumber: groupedNumber, expiry, securityCode: '123' },
  };
}

function createContent(now: Date): PageContent {
  return {
    title: 'Add a card',
    description: 'Only test cards work here. Never enter a real one.',
    fields: [
      { name: 'cardNumber', label: 'Card number' },
      { name: 'expiry', label: 'Expiry (MM/YY)', isHalfWidth: true },
      { name: 'securityCode', label: 'Security code', isHalfWidth: true },
    ],
    presets: [
      createPreset('Always pays', TEST_CARDS.succeeding, now),
      createPreset('Asks your bank', TEST_CARDS.challenged, now),
      createPreset('Is declined', TEST_CARDS.declined, now),
    ],
    buttons: [{ label: 'Save card' }],
  };
}

/** Returns undefined when `text` is not a month as in "12/30", or the month is over. */
function parseExpiry(
  text: string | undefined,
  now: Date,
): { expiryMonth: number; expiryYear: number } | undefined {
  const match = /^(0[1-9]|1[0-2])(\d\d)$/.exec(getDigits(text));
  const expiryMonth = Number(match?.[1]);
  const expiryYear = 2000 + Number(match?.[2]);

  return new Date(expiryYear, expiryMonth) > now
    ? { expiryMonth, expiryYear }
    : undefined;
}

export const loadCardForm: FormLoader = async (
  { pool, clock, payments },
  pageId,
) => {
  const setup = await queryOptionalRow<{ reference: string }>(
    pool,
    sql`SELECT reference FROM fake_providers.card_setups WHERE page_id = ${pageId} AND card IS NULL`,
  );

  return (
    setup && {
      content: createContent(clock.now()),

      async submitValues(values) {
        const cardNumber = Object.values(TEST_CARDS).find(
          testNumber => testNumber === getDigits(values.cardNumber),
        );
        const expiry = parseExpiry(values.expiry, clock.now());

        if (!cardNumber) {
          return { cardNumber: 'Use one of the test cards below.' };
        }

        if (!expiry) {
          return { expiry: 'Enter a future date.' };
        }

        if (getDigits(values.securityCode).length !== 3) {
          return { securityCode: 'Enter any 3 digits.' };
        }

        await payments.enterCard(setup.reference, cardNumber, expiry);
      },
    }
  );
};
