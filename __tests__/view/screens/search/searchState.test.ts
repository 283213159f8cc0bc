import { expect, test } from '@jest/globals';
import {
  getAlertFilters,
  INITIAL_SEARCH_STATE,
  isSearchEmpty,
  reduceSearch,
} from '../../../../src/view/screens/search/searchState';

const RESULT = { filters: { colour: ['red'] }, suggestedItemTypes: ['fleece'] };

function reduceActions(...actions) {
  return actions.reduce(reduceSearch, INITIAL_SEARCH_STATE);
}

function createSubmission(text, mode = 'keywords') {
  return { type: 'submitted', request: { text, mode } };
}

const DESCRIPTION_ACTIONS = [
  createSubmission('red and warm', 'interpretation'),
  { type: 'interpreted', text: 'red and warm', result: RESULT },
];

test('keywords keep the chosen filters', () => {
  const { filters } = reduceActions(
    { type: 'filtersChanged', filters: { size: ['M'] } },
    createSubmission('coat'),
  );

  expect(filters).toEqual({ size: ['M'], query: 'coat' });
});

test('switching to keywords drops the interpreted filters', () => {
  const state = reduceActions(...DESCRIPTION_ACTIONS, createSubmission('coat'));

  expect(state.filters).toEqual({ query: 'coat' });
});

test('a late interpretation of an earlier text is ignored', () => {
  const [submission, interpretation] = DESCRIPTION_ACTIONS;

  const state = reduceActions(
    submission,
    createSubmission('blue', 'interpretation'),
    interpretation,
  );

  expect(state.status).toBe('interpreting');
});

test('clearing a description empties the search', () => {
  const state = reduceActions(...DESCRIPTION_ACTIONS, {
    type: 'textChanged',
    text: '',
  });

  expect(isSearchEmpty(state)).toBe(true);
});

test('a vague request is saved as its suggested item types', () => {
  expect(getAlertFilters(reduceActions(...DESCRIPTION_ACTIONS))).toEqual({
    colour: ['red'],
    itemType: ['fleece'],
  });
});
