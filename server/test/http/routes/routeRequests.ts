import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../support/testServer.ts';
import { createModerator, createUser } from '../../support/users.ts';
import { RESOURCES } from './resources.ts';

const PLACEHOLDER = /\{(\w+)(?:\.(\w+))?\}/g;

/** Turns `GET /items/{ownItem}?limit=1` and `GET /items/{id}` into `GET /items/{}`. */
export function getRouteKey(request: string) {
  return request.split('?')[0].replace(PLACEHOLDER, '{}');
}

/** The operations of the server's OpenAPI document. */
export function listOperations(server: TestServer) {
  return Object.entries(server.app.swagger().paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        ...operation,
        path,
        key: getRouteKey(`${method.toUpperCase()} ${path}`),
      })),
    );
}

/** Creates the resources that a row of the route table names, and fills them in. */
export async function prepareRequest(server: TestServer, route) {
  const caller = await (
    route.access === 'moderator' ? createModerator : createUser
  )(server);
  const resources = {};

  for (const [, name] of JSON.stringify(route).matchAll(PLACEHOLDER)) {
    resources[name] ??= await RESOURCES[name](server, caller);
  }

  const getValue = (_, name, field = 'id') => resources[name][field];
  const fillBodyValue = (_, value) => {
    const [match] =
      typeof value === 'string' ? value.matchAll(PLACEHOLDER) : [];
    return match ? getValue(...match) : value;
  };
  const [method, url] = route.request.replace(PLACEHOLDER, getValue).split(' ');

  return {
    caller,
    request: {
      method,
      url,
      headers: { 'idempotency-key': randomUUID() },
      body: route.body && JSON.parse(JSON.stringify(route.body), fillBodyValue),
    },
  };
}

export function sendRequest(client, { method, url, body, headers }) {
  return client[method.toLowerCase()](url, body, headers);
}
