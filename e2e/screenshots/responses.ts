import type { Page, Route } from '@playwright/test';
import { API_URL } from './apiUrl';

/** Every screen needs these, so no state replaces them. */
const SESSION_PATH_PATTERN = /^\/(me$|health$|listing-options$|media\/)/;

export async function interceptRequests(
  page: Page,
  handleRoute: (route: Route) => unknown,
) {
  await page.route(
    url => url.origin === API_URL && !SESSION_PATH_PATTERN.test(url.pathname),
    handleRoute,
  );
}

export function sendServerError(route: Route) {
  return route.fulfill({
    status: 500,
    json: {
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    },
  });
}

function getEmptyValue(key: string, value: unknown) {
  if (key === 'items' || key === 'ids') {
    return [];
  }

  if (key === 'nextCursor') {
    return null;
  }

  return /^(count|\w+Count|availableMinor|pendingMinor)$/.test(key) ? 0 : value;
}

/** Sends the server's response with its lists emptied, and its counts and balances at zero. */
export async function sendEmptyResponse(route: Route) {
  if (route.request().method() !== 'GET') {
    return route.continue();
  }

  const response = await route.fetch();
  const body = await response.json();
  const json = Array.isArray(body)
    ? []
    : Object.fromEntries(
        Object.entries(body).map(([key, value]) => [
          key,
          getEmptyValue(key, value),
        ]),
      );

  return route.fulfill({ response, json });
}
