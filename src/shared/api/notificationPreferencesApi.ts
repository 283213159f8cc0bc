import type { AppThunk } from '../redux/store';
import {
  api,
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
