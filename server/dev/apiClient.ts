import type { InjectOptions } from 'fastify';
import type { App } from '../src/module.ts';
import type { AuthResult } from '../src/modules/auth/schemas.ts';
import type { PhotoPurpose } from '../src/modules/media/schemas.ts';

export interface ApiResponse<Body> {
  status: number;
  body: Body;
}

type Headers = Record<string, string>;
type RequestSender = <Body>(
  url: string,
  payload?: object,
  headers?: Headers,
) => Promise<ApiResponse<Body>>;

/** Calls the app's routes in process, for the demo seed and for tests. */
export type ApiClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  RequestSender
>;

export interface Member extends ApiClient {
  id: string;
  username: string;
  email: string;
  password: string;
  token: string;
}

export function createApiClient(app: App, token?: string): ApiClient {
  function createSender(method: InjectOptions['method']): RequestSender {
    return async <Body>(url: string, payload?: object, headers?: Headers) => {
      const response = await app.inject({
        method,
        url,
        payload,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const isJson = String(response.headers['content-type']).includes('json');

      return {
        status: response.statusCode,
        body: (isJson && response.body
          ? response.json()
          : response.rawPayload) as Body,
      };
    };
  }

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Returns the body of a successful response, and throws for any other. */
export async function unwrapResponse<Body>(
  request: Promise<ApiResponse<Body>>,
): Promise<Body> {
  const { status, body } = await request;

  if (status >= 300) {
    throw new Error(
      `request failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }

  return body;
}

export async function signUpMember(
  app: App,
  username: string,
  password: string,
): Promise<Member> {
  const email = `${username}@example.com`;
  const { token, user } = await unwrapResponse(
    createApiClient(app).post<AuthResult>('/auth/signup', {
      email,
      username,
      password,
    }),
  );

  return {
    ...createApiClient(app, token),
    id: user.id,
    username,
    email,
    password,
    token,
  };
}

export function postPhoto(
  client: ApiClient,
  content: Buffer,
  purpose: PhotoPurpose = 'listing',
): Promise<ApiResponse<{ url: string }>> {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');

  return client.post(`/media?purpose=${purpose}`, form);
}
