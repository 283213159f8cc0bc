import { expect, jest, test } from '@jest/globals';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import { api } from '../../../src/shared/api/generatedApi';
import { createStore } from '../../../src/shared/redux/store';
import { createFakeServices } from '../../support/fakeServices';

new AxiosMockAdapter(axios).onPost('/items').reply(201, {});
jest.useFakeTimers();

test.each([
  ['requestable', 1],
  ['denied', 0],
])(
  'publishing two items with the status %s prompts %i times',
  async (status, expected) => {
    const services = createFakeServices(null);
    services.permissions.getStatus.mockResolvedValue(status);
    const store = createStore({ services, apiUrl: 'https://api.test' });

    await store.dispatch(
      api.endpoints.publishItem.initiate({ listingBody: {} }),
    );
    await store.dispatch(
      api.endpoints.publishItem.initiate({ listingBody: {} }),
    );
    await jest.advanceTimersByTimeAsync(200);

    expect(services.permissions.requestPermission).toHaveBeenCalledTimes(
      expected,
    );
  },
);
