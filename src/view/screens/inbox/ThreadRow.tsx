import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  CountBadge,
  Icon,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { ChatThread } from '../../../shared/api/generatedApi';
import { useAppSelector } from '../../../shared/redux/hooks';
import { formatRecentTime } from '../../../shared/utils/dates';
import { Thumbnail } from '../../elements/PhotoView';
import { Username } from '../../elements/Username';
import { useThreadImageSizes } from './useThreadImageSizes';

interface ThreadRowProps {
  thread: ChatThread;
  onPress(): void;
}

function getPreview({ lastMessage, otherUser }: ChatThread): string {
  if (lastMessage?.kind === 'removed') {
    return 'Message removed';
  }

  const text = lastMessage?.text ?? 'Sent a photo';
  const isOwn = lastMessage?.senderId && lastMessage.senderId !== otherUser.id;

  return isOwn ? `You: ${text}` : text;
}

export function ThreadRow({ thread, onPress }: ThreadRowProps): ReactElement {
  const { otherUser, item, unreadCount, lastMessageAt } = thread;
  const { avatarSize, thumbnailSize } = useThreadImageSizes();
  const hasRefusedMessage = useAppSelector(state =>
    state.outbox.entries.some(
      entry => entry.threadId === thread.id && entry.errorMessage,
    ),
  );
  const isUnread = unreadCount > 0;
  const preview = hasRefusedMessage ? 'Message not sent' : getPreview(thread);
  const previewColor = isUnread ? 'text' : 'textSecondary';
  const time = lastMessageAt && formatRecentTime(lastMessageAt);
  const labelParts = [
    otherUser.username,
    item.title,
    preview,
    time,
    isUnread && `${unreadCount} unread`,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar
        name={otherUser.username}
        imageUrl={otherUser.avatarUrl}
        size={avatarSize}
      />
      <Column isFlexible>
        <Row justify="space-between" gap="sm">
          <Username user={otherUser} />
          <Text variant="footnote" color="textTertiary" style={styles.time}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {item.title}
        </Text>
        <Row gap="xs">
          {thread.lastMessage?.kind === 'system' && (
            <Icon icon={ShieldCheck} size={14} color="link" />
          )}
          <Text
            style={styles.preview}
            variant={isUnread ? 'label' : 'detail'}
            color={hasRefusedMessage ? 'danger' : previewColor}
            numberOfLines={1}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
      <Thumbnail photo={item.photos[0]} size={thumbnailSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  preview: { flex: 1 },
  time: { flexShrink: 0 },
});
