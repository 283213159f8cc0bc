import { mockApi } from './renderApp';

export function mockFitProfile({
  clothing = [],
  shoes = [],
  top = null,
  trousers = null,
} = {}) {
  mockApi.onGet('/me/fit-profile').reply(200, {
    sizePreferences: { clothing, shoes },
    referenceMeasurements: { top, trousers },
  });
  mockApi
    .onPut('/me/fit-profile')
    .reply(request => [200, JSON.parse(request.data)]);
}
