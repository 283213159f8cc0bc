import { screen } from '@testing-library/react-native';
import { advanceTime, mockApi, user } from './renderApp';

export const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Please try again.',
};

export function createSavedSearch(fields = {}) {
  return {
    id: '5',
    userId: '1',
    title: 'Denim',
    query: 'denim',
    filters: {},
    newItemCount: 0,
    lastNotifiedAt: null,
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

/** The query parameters of the latest GET request to `url`. */
export function getLastParameters(url: string) {
  return mockApi.history.get.findLast(request => request.url === url)?.params;
}

export async function pressControl(role, name) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime();
}
