import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Column,
  MIN_TARGET_SIZE,
  Row,
  Text,
  Touchable,
} from '../../../../design-system';
import { useAccount } from '../../../../hooks/useAccount';
import type {
  LiveShow,
  ShowMessage,
} from '../../../../shared/api/generatedApi';
import { useShowMessages } from './useShowMessages';

const MAX_HEIGHT_FRACTION = 0.21;

interface ChatListProps {
  show: LiveShow;
  onPressMessage(message: ShowMessage): void;
}

function MessageRow({
  message,
  isFromHost,
}: {
  message: ShowMessage;
  isFromHost: boolean;
}): ReactElement {
  const { username, avatarUrl } = message.sender;

  return (
    <Row gap="sm" align="flex-start" style={styles.row}>
      <Avatar name={username} imageUrl={avatarUrl} size={28} />
      <Column isFlexible>
        <Text
          variant="footnote"
          weight="semibold"
          color={isFromHost ? 'accent' : 'onHeroSecondary'}
        >
          {isFromHost ? `${username} · host` : username}
        </Text>
        <Text variant="detail" weight="medium" color="onHero">
          {message.text}
        </Text>
      </Column>
    </Row>
  );
}

export function ChatList({
  show,
  onPressMessage,
}: ChatListProps): ReactElement {
  const account = useAccount();
  const messages = useShowMessages(show.id);
  const rowCount = Math.round(
    (useWindowDimensions().height * MAX_HEIGHT_FRACTION) / MIN_TARGET_SIZE,
  );

  function renderMessage({ item }: { item: ShowMessage }): ReactElement {
    const row = (
      <MessageRow message={item} isFromHost={item.sender.id === show.hostId} />
    );

    // A host moderates every message, and a viewer reports other people's.
    return account.id === show.hostId || account.id !== item.sender.id ? (
      <Touchable onPress={() => onPressMessage(item)}>{row}</Touchable>
    ) : (
      row
    );
  }

  return (
    <FlatList
      inverted
      role="group"
      aria-label="Live chat"
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      data={messages}
      renderItem={renderMessage}
      style={[styles.list, { maxHeight: rowCount * MIN_TARGET_SIZE }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { minHeight: MIN_TARGET_SIZE, paddingVertical: 2 },
});
