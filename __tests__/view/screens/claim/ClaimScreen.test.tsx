import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createClaim } from '../../../support/orderFixtures';
import {
  getRequestBodies,
  mockApi,
  pressButton,
  renderScreen,
  user,
} from '../../../support/renderApp';

const MODERATOR_VIEW = { role: 'moderator', availableActions: ['decide'] };

function renderClaim(fields = {}) {
  mockApi.onGet('/orders/7/claim').reply(200, createClaim(fields));
  return renderScreen('Claim', { orderId: '7' });
}

test('the listing is shown as it was bought', async () => {
  await renderClaim();

  expect(screen.getByText('Worn twice.')).toBeOnTheScreen();
});

test("a decided claim shows the moderator's reason", async () => {
  const reason = 'The tear was not in the listing.';
  await renderClaim({
    decision: { outcome: 'refund', reason, createdAt: '2027-01-10T10:00:00Z' },
  });

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('a decision needs a written reason', async () => {
  await renderClaim(MODERATOR_VIEW);
  await pressButton('Refund');

  await pressButton('Refund £16.29');

  expect(screen.getByText('Explain your decision.')).toBeOnTheScreen();
});

test('a moderator can release the money to the seller', async () => {
  mockApi.onPost('/orders/7/claim/decision').reply(200, createClaim());
  await renderClaim(MODERATOR_VIEW);
  await pressButton('Release');
  await user.paste(screen.getByLabelText('Reason'), 'It was in the listing.');

  await pressButton('Release £12.00');

  expect(getRequestBodies('post', '/orders/7/claim/decision')).toEqual([
    { outcome: 'release', reason: 'It was in the listing.' },
  ]);
});
