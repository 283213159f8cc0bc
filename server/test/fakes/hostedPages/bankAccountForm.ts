import { queryOptionalRow, sql } from '../../../src/database/query.ts';
import { TEST_BANK_ACCOUNTS } from '../FakePayoutProvider.ts';
import { type FormLoader, getDigits } from './hostedForm.ts';
import type { PageContent } from './renderPage.ts';

const TEST_SORT_CODE = '00-00-00';

const CONTENT: PageContent = {
  title: 'Where should we pay you?',
  description: 'Only test accounts work here. Never enter a real one.',
  fields: [
    { name: 'sortCode', label: 'Sort code', isHalfWidth: true },
    { name: 'accountNumber', label: 'Account number', isHalfWidth: true },
  ],
  presets: TEST_BANK_ACCOUNTS.map((accountNumber, index) => ({
    label: `Test account ${index + 1}`,
    detail: `${TEST_SORT_CODE} · ${accountNumber}`,
    values: { sortCode: TEST_SORT_CODE, accountNumber },
  })),
  buttons: [{ label: 'Save bank account' }],
};

export const loadBankAccountForm: FormLoader = async (
  { pool, payouts },
  pageId,
) => {
  const link = await queryOptionalRow<{ userId: string }>(
    pool,
    sql`SELECT user_id FROM fake_providers.onboarding_links WHERE page_id = ${pageId}`,
  );

  return (
    link && {
      content: CONTENT,

      async submitValues(values) {
        const accountNumber = TEST_BANK_ACCOUNTS.find(
          testNumber => testNumber === getDigits(values.accountNumber),
        );

        if (getDigits(values.sortCode) !== getDigits(TEST_SORT_CODE)) {
          return { sortCode: `Use ${TEST_SORT_CODE}.` };
        }

        if (!accountNumber) {
          return { accountNumber: 'Use a test account.' };
        }

        await payouts.completeOnboarding(link.userId, accountNumber);
      },
    }
  );
};
