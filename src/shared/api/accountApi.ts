import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config';
import { deleteUserDrafts } from '../redux/draftsSlice';
import { signedOut } from '../redux/sessionSlice';
import type { AppThunk } from '../redux/store';
import { toApiError } from './apiError';
import type { DeleteAccountApiArg } from './generatedApi';

/**
 * Deletes the account and this device's drafts, and signs out. Resolves with
 * false when the session ended and the server did not confirm the deletion.
 */
export function deleteAccount(
  userId: string,
  body: DeleteAccountApiArg['body'],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiUrl }) => {
    const { token } = getState().session;
    const hasSession = (): boolean => getState().session.token === token;
    let isDeleted = false;

    // A deletion closes the socket, which can sign this device out before the
    // response arrives. The generated endpoint would discard that response.
    try {
      await axios.delete('/me', {
        baseURL: apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        headers: { Authorization: `Bearer ${token}` },
        data: body,
      });
      isDeleted = true;
    } catch (error) {
      if (hasSession() && toApiError(error).code !== 'unauthenticated') {
        throw error;
      }
    }

    if (hasSession()) {
      dispatch(signedOut());
    }

    if (isDeleted) {
      await dispatch(deleteUserDrafts(userId));
    }

    return isDeleted;
  };
}
