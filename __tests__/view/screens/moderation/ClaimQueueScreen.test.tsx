import { expect, test } from '@jest/globals';
import { createPage } from '../../../support/fixtures';
import {
  CREATED_AT,
  renderAsModerator,
} from '../../../support/moderationFixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
} from '../../../support/renderApp';

test("a row opens its order's claim", async () => {
  const order = {
    id: '7',
    totalMinor: 1629,
    items: [{ title: 'Leaf print sundress', photos: [] }],
  };
  const claim = {
    id: '1',
    order,
    reason: 'damaged',
    response: null,
    createdAt: CREATED_AT,
  };
  mockApi.onGet('/moderation/claims').reply(200, createPage([claim]));
  await renderAsModerator('ClaimQueue');

  await pressButton(/Leaf print sundress/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Claim',
    params: { orderId: '7' },
  });
});
