import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../support/fixtures';
import {
  createReportCase,
  renderAsModerator,
} from '../../../support/moderationFixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
} from '../../../support/renderApp';

test('a row opens its case', async () => {
  mockApi
    .onGet('/moderation/cases')
    .reply(200, createPage([createReportCase()]));
  await renderAsModerator('CaseQueue', { queue: 'listings' });

  await pressButton(/Leaf print sundress/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ReportCase',
    params: { caseId: '5' },
  });
});

test('a show that is still live is marked', async () => {
  const showCase = createReportCase({ targetType: 'show', isShowLive: true });
  mockApi.onGet('/moderation/cases').reply(200, createPage([showCase]));

  await renderAsModerator('CaseQueue', { queue: 'shows' });

  expect(screen.getByText('LIVE')).toBeOnTheScreen();
});
