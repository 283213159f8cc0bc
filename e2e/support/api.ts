import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const PHOTO_PATH = join(__dirname, 'sundress.jpg');

/** Arranges a test's data over HTTP. Each method resolves with the body, or rejects on a refusal. */
export function createApiClient(apiUrl: string, token?: string) {
  const createSender =
    method =>
    async (path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(apiUrl + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();

      if (!response.ok) {
        throw new Error(
          `${method} ${path} failed with status ${response.status}: ${text}`,
        );
      }

      return text ? JSON.parse(text) : undefined;
    };

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

export async function signUpMember(apiUrl: string, username: string) {
  const credentials = {
    username,
    email: `${username}@example.com`,
    password: 'correct horse',
  };
  const { token, user } = await createApiClient(apiUrl).post(
    '/auth/signup',
    credentials,
  );

  return {
    ...createApiClient(apiUrl, token),
    ...credentials,
    id: user.id,
    token,
  };
}

export type Member = Awaited<ReturnType<typeof signUpMember>>;

export async function createItem(seller: Member, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([await readFile(PHOTO_PATH)]), 'photo.jpg');
  const { url } = await seller.post('/media', form);

  return seller.post('/items', {
    title: 'Leaf print sundress',
    category: 'clothing',
    priceMinor: 1200,
    parcelSize: 'small',
    photoUrls: [url],
    ...fields,
  });
}
