import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config';
import { deleteUserDrafts } from '../redux/draftsSlice';
import { signedOut } from '../redux/sessionSlice';
import type { AppThunk } from '../redux/store';
import { toApiError } from './apiError';
import {
  api,
  type DeleteAccountApiArg,
  type NotificationPreferences,
  type NotificationTopic,
  type UpdateNotificationPreferenceApiArg,
} from './generatedApi';
import { sendToggle } from './sendToggle';

type PreferenceChange = UpdateNotificationPreferenceApiArg['body'];

export type NotificationChannel = PreferenceChange['channel'];

const MUTED_TOPIC_KEYS = {
  push: 'mutedPushTopics',
  email: 'mutedEmailTopics',
} as const;

export function isTopicEnabled(
  preferences: NotificationPreferences,
  channel: NotificationChannel,
  topic: NotificationTopic,
): boolean {
  return !preferences[MUTED_TOPIC_KEYS[channel]].includes(topic);
}

function patchPreference({
  channel,
  topic,
  isEnabled,
}: PreferenceChange): AppThunk {
  const key = MUTED_TOPIC_KEYS[channel];

  return dispatch => {
    dispatch(
      api.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        preferences => {
          const otherTopics = preferences[key].filter(muted => muted !== topic);
          preferences[key] = isEnabled ? otherTopics : [...otherTopics, topic];
        },
      ),
    );
  };
}

export function setNotificationPreference(
  body: PreferenceChange,
): AppThunk<Promise<void>> {
  const endpoint = api.endpoints.updateNotificationPreference;

  return dispatch =>
    sendToggle({
      key: `notification:${body.channel}:${body.topic}`,
      isOn: body.isEnabled,
      showState: isEnabled => dispatch(patchPreference({ ...body, isEnabled })),
      sendRequest: () =>
        dispatch(endpoint.initiate({ body }, { track: false })).unwrap(),
    });
}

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
