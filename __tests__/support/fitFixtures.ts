import { mockApi } from './renderApp';

export function mockFitProfile({
  clothing = [],
  shoes = [],
  top = null,
  trousers = null,
} = {}) {
  let profile = {
    sizePreferences: { clothing, shoes },
    referenceMeasurements: { top, trousers },
  };

  mockApi.onGet('/me/fit-profile').reply(() => [200, profile]);
  mockApi.onPut('/me/fit-profile').reply(request => {
    profile = JSON.parse(request.data);
    return [200, profile];
  });
}
