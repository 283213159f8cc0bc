import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createSavedSearch,
  getLastParameters,
  pressControl,
  SERVER_ERROR,
} from '../../../support/discoveryFixtures';
import { createItem, createPage } from '../../../support/fixtures';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  navigationRef,
  pressButton,
  renderApp,
  user,
} from '../../../support/renderApp';

async function renderSearch({
  items = [createItem()],
  correctedQuery = null,
  params = undefined,
} = {}) {
  mockApi.onGet('/items').reply(200, { ...createPage(items), correctedQuery });
  mockApi.onGet('/search/count').reply(200, { count: 500, isCapped: true });
  await renderApp();
  await act(async () =>
    navigationRef.navigate('Tabs', { screen: 'Search', params }),
  );
  await advanceTime();
}

async function typeText(text) {
  await user.paste(
    screen.getByPlaceholderText(/^Search items|^Describe/),
    text,
  );
  await advanceTime();
}

async function submitText(text) {
  await typeText(text);
  fireEvent(screen.getByDisplayValue(text), 'submitEditing');
  await advanceTime();
}

describe('keywords', () => {
  test('a suggestion runs its search', async () => {
    mockApi.onGet('/search/suggestions').reply(200, { suggestions: ['dress'] });
    await renderSearch();
    await typeText('dre');

    await pressButton('dress');

    expect(getLastParameters('/items')).toMatchObject({ query: 'dress' });
  });

  test('the results name a spelling correction', async () => {
    await renderSearch({ correctedQuery: 'nike' });

    await submitText('nkie');

    expect(screen.getByText('Showing results for nike')).toBeOnTheScreen();
  });

  test('a capped count ends in a plus sign', async () => {
    await renderSearch();

    await submitText('denim');

    expect(screen.getByText(/500\+ items/)).toBeOnTheScreen();
  });

  test('a search is listed as recent', async () => {
    await renderSearch();
    await submitText('denim');

    await pressButton('Clear search');

    expect(screen.getByRole('button', { name: 'denim' })).toBeOnTheScreen();
  });

  test('an empty result offers alerts', async () => {
    await renderSearch({ items: [] });

    await submitText('denim');

    expect(
      screen.getByText('Nothing yet — save this search to get alerts'),
    ).toBeOnTheScreen();
  });

  test('a search that was saved earlier shows Saved', async () => {
    mockApi
      .onGet('/saved-searches')
      .reply(200, createPage([createSavedSearch({ query: 'denim' })]));
    await renderSearch();

    await submitText('denim');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('Save search sends the filters', async () => {
    mockApi.onPost('/saved-searches').reply(201, createSavedSearch());
    await renderSearch({ items: [] });
    await submitText('denim');

    await pressButton('Save search');

    expect(getRequestBodies('post', '/saved-searches')).toEqual([
      { filters: { query: 'denim' } },
    ]);
  });
});

describe('filters and sorting', () => {
  test('a brand parameter starts a search', async () => {
    await renderSearch({ params: { brand: 'Monsoon' } });

    expect(getLastParameters('/items')).toMatchObject({ brand: ['Monsoon'] });
  });

  test('a filter takes several values', async () => {
    await renderSearch();
    await pressButton('Condition');

    await pressControl('checkbox', 'Like new');
    await pressControl('checkbox', 'Good');

    expect(getLastParameters('/items').condition).toEqual(['like_new', 'good']);
  });

  test('an invalid price keeps its text and names the cause', async () => {
    await renderSearch();
    await pressButton('Price');

    await user.paste(screen.getByLabelText('Maximum'), '12.345');

    expect(screen.getByDisplayValue('12.345')).toBeOnTheScreen();
    expect(screen.getByText(/two digits for the pence/)).toBeOnTheScreen();
  });

  test('a category can be sorted by price', async () => {
    await renderSearch();
    await pressButton('Shoes');

    await pressButton('Sort by: Best match');
    await pressControl('radio', 'Lowest price');

    expect(getLastParameters('/items')).toMatchObject({
      category: ['shoes'],
      sort: 'price_asc',
    });
  });
});

describe('interpretation', () => {
  async function submitDescription() {
    mockApi.onPost('/search/interpretations').reply(200, {
      filters: { colour: ['black'], maxPriceMinor: 4000 },
      suggestedItemTypes: ['dress'],
    });
    await renderSearch({ params: { mode: 'interpretation' } });
    await submitText('black, for a party, under £40');
  }

  test('removing a chip keeps the other filters', async () => {
    await submitDescription();

    await pressButton('Remove Max £40');

    expect(getLastParameters('/items')).toEqual({
      colour: ['black'],
      suggestedItemType: ['dress'],
      sort: 'relevance',
      cursor: null,
    });
  });

  test('results that suggestions only rank have no count', async () => {
    await submitDescription();

    expect(screen.queryByText(/500\+ items/)).toBeNull();
  });

  test('a suggested type becomes a filter when it is tapped', async () => {
    await submitDescription();

    await pressButton('Filter by Dresses');

    expect(getLastParameters('/items').itemType).toEqual(['dress']);
  });

  test('Retry interprets the same text after an error', async () => {
    mockApi.onPost('/search/interpretations').replyOnce(500, SERVER_ERROR);
    await submitDescription();

    await pressButton('Retry');

    expect(
      screen.getByRole('button', { name: 'Remove Black' }),
    ).toBeOnTheScreen();
  });
});
