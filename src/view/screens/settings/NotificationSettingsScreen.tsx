import type { ReactElement } from 'react';
import {
  ListGroup,
  ListRow,
  showToast,
  SkeletonCards,
  Switch,
  Text,
} from '../../../design-system';
import { toApiError } from '../../../shared/api/apiError';
import {
  type NotificationPreferences,
  type NotificationTopic,
  useGetNotificationPreferencesQuery,
} from '../../../shared/api/generatedApi';
import {
  type NotificationChannel,
  isTopicEnabled,
  setNotificationPreference,
} from '../../../shared/api/notificationPreferencesApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

interface TopicOption {
  topic: NotificationTopic;
  title: string;
  subtitle: string;
}

const SAVED_SEARCHES: TopicOption = {
  topic: 'saved_searches',
  title: 'Saved searches',
  subtitle: 'New items that match',
};

const CHANNELS: Record<
  NotificationChannel,
  { title: string; options: TopicOption[] }
> = {
  push: {
    title: 'On your phone',
    options: [
      {
        topic: 'messages',
        title: 'Messages',
        subtitle: 'New messages in your chats',
      },
      SAVED_SEARCHES,
      {
        topic: 'price_drops',
        title: 'Price drops',
        subtitle: 'When a favourite gets cheaper',
      },
      {
        topic: 'shows',
        title: 'Live shows',
        subtitle: 'When a seller you follow goes live',
      },
    ],
  },
  email: {
    title: 'By email',
    options: [
      {
        topic: 'messages',
        title: 'Messages',
        subtitle: "Chats that you haven't read",
      },
      SAVED_SEARCHES,
    ],
  },
};

function ChannelGroup({
  channel,
  preferences,
}: {
  channel: NotificationChannel;
  preferences: NotificationPreferences;
}): ReactElement {
  const dispatch = useAppDispatch();
  const group = CHANNELS[channel];

  function changePreference(
    topic: NotificationTopic,
    isEnabled: boolean,
  ): void {
    dispatch(setNotificationPreference({ channel, topic, isEnabled })).catch(
      (error: unknown) => showToast(toApiError(error).message),
    );
  }

  return (
    <ListGroup title={group.title}>
      {group.options.map(({ topic, title, subtitle }) => (
        <ListRow
          key={topic}
          title={title}
          subtitle={subtitle}
          trailing={
            <Switch
              accessibilityLabel={`${title} ${group.title.toLowerCase()}`}
              isOn={isTopicEnabled(preferences, channel, topic)}
              onChange={isEnabled => changePreference(topic, isEnabled)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const query = useGetNotificationPreferencesQuery();

  return (
    <ScrollScreen title="Notifications">
      <NotificationPermissionNotice />
      <QueryView
        query={query}
        skeleton={<SkeletonCards heights={[220, 160]} />}
      >
        {preferences => (
          <>
            <ChannelGroup channel="push" preferences={preferences} />
            <ChannelGroup channel="email" preferences={preferences} />
            <Text variant="caption" color="textTertiary">
              We always tell you about orders, money and your account's safety.
            </Text>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
