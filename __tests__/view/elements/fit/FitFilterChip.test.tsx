import { expect, test } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import {
  getLastParameters,
  pressControl,
} from '../../../support/discoveryFixtures';
import { mockFitProfile } from '../../../support/fitFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import {
  mockApi,
  navigationRef,
  pressButton,
  renderApp,
} from '../../../support/renderApp';

const FEED_URL = '/feeds/personalized';

function renderHome(profile?) {
  mockFitProfile(profile);
  mockApi.onGet(FEED_URL).reply(200, createPage([createItem()]));
  return renderApp();
}

test('one tap filters the feed by the saved sizes', async () => {
  await renderHome({ clothing: ['12'], shoes: ['6'] });

  await pressControl('checkbox', 'My sizes');

  expect(getLastParameters(FEED_URL)).toMatchObject({
    clothingSize: ['12'],
    shoeSize: ['6'],
  });
});

test('the first tap asks for sizes, and saving them applies the filter', async () => {
  await renderHome();

  await pressControl('checkbox', 'My sizes');
  await pressControl('checkbox', 'UK 6, shoes');
  await pressButton('Save');

  await waitFor(() =>
    expect(getLastParameters(FEED_URL)).toMatchObject({ shoeSize: ['UK 6'] }),
  );
});

test('"Fits like mine" searches by the saved measurements', async () => {
  await renderHome({ top: { pitToPitMm: 480, lengthMm: 620 } });
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Search' }));

  await pressControl('checkbox', 'Fits like mine');

  expect(getLastParameters('/items')).toMatchObject({ pitToPitMm: 480 });
});
