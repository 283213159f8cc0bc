import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { type AxiosRequestConfig } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config';
import { type SessionState, signedOut } from '../redux/sessionSlice';
import type { Environment } from '../redux/store';
import { type ApiError, toApiError } from './apiError';

export interface ApiRequest extends Omit<AxiosRequestConfig, 'data'> {
  body?: unknown;
}

const SESSION_CHANGED_ERROR: ApiError = {
  status: 401,
  code: 'session_changed',
  message: 'Please sign in to continue.',
};

export const sendApiRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError
> = async (
  { body, headers, ...request },
  { getState, dispatch, signal, extra },
) => {
  const getToken = (): string | null =>
    (getState() as { session: SessionState }).session.token;
  const token = getToken();

  const result = await axios
    .request({
      baseURL: (extra as Environment).apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      paramsSerializer: { indexes: null },
      signal,
      ...request,
      // axios would label a missing body as a form, which the server refuses.
      data: body ?? (request.method ? {} : undefined),
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    })
    .then(
      response => ({ data: response.data }),
      (error: unknown) => ({ error: toApiError(error) }),
    );

  // A response for one user must never reach the next user's screens.
  if (getToken() !== token) {
    return { error: SESSION_CHANGED_ERROR };
  }

  if (token && 'error' in result && result.error.code === 'unauthenticated') {
    dispatch(signedOut());
  }

  return result;
};
