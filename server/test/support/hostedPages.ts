import type { TestServer } from './testServer.ts';

export function openHostedPage(server: TestServer, url: string) {
  return server.app.inject({ url: new URL(url).pathname });
}

/** Posts the page's form, as a browser does. */
export function submitHostedPage(server: TestServer, url: string, values) {
  return server.app.inject({
    method: 'POST',
    url: new URL(url).pathname,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(values).toString(),
  });
}
