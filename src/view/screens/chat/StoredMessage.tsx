import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Icon, Row, Text, Touchable } from '../../../design-system';
import type { Message, Offer, User } from '../../../shared/api/generatedApi';
import { Bubble, BUBBLE_STYLES } from './Bubble';
import type { StoredRow } from './chatRows';
import { MessagePhoto } from './MessagePhoto';
import { OfferCard } from './OfferCard';
import { SystemMessage } from './SystemMessage';

export interface MessageHandlers {
  onOpenMenu(message: Message): void;
  onOpenPhoto(message: Message): void;
  onCounter(offer: Offer): void;
}

interface StoredMessageProps extends MessageHandlers {
  row: StoredRow;
  otherUser: User;
  offers: Offer[];
}

function UserMessage({
  row,
  otherUser,
  onOpenMenu,
  onOpenPhoto,
}: StoredMessageProps): ReactElement {
  const { message, isOwn } = row;
  const senderName = isOwn ? 'You' : otherUser.username;

  return (
    <>
      {message.photo && (
        <Touchable
          aria-label={`${senderName} sent a photo`}
          onPress={() => onOpenPhoto(message)}
          onLongPress={() => onOpenMenu(message)}
        >
          <MessagePhoto message={message} />
        </Touchable>
      )}
      {message.text !== null && (
        <Touchable
          aria-label={`${senderName}: ${message.text}`}
          accessibilityHint="Shows the message's options"
          onPress={() => onOpenMenu(message)}
          onLongPress={() => onOpenMenu(message)}
          style={BUBBLE_STYLES.frame}
        >
          <Bubble text={message.text} isOwn={isOwn} />
        </Touchable>
      )}
      {message.hasPaymentWarning && (
        <Row align="flex-start" gap="xs" style={BUBBLE_STYLES.frame}>
          <Icon icon={ShieldAlert} size={16} color="warning" />
          <Text variant="footnote" color="warning">
            Keep chat and payment in Rehang. We can't protect a payment made
            anywhere else.
          </Text>
        </Row>
      )}
    </>
  );
}

function MessageContent(props: StoredMessageProps): ReactElement {
  const { message, isOwn } = props.row;
  const offer = props.offers.find(({ id }) => id === message.offerId);

  switch (message.kind) {
    case 'user':
      return <UserMessage {...props} />;
    case 'system':
      return <SystemMessage message={message} />;
    case 'removed':
      return (
        <Text variant="detail" color="textTertiary">
          This message was removed
        </Text>
      );
    case 'offer':
      return offer ? (
        <OfferCard
          key={offer.id}
          offer={offer}
          isOwn={isOwn}
          onCounter={() => props.onCounter(offer)}
        />
      ) : (
        <Bubble text={message.text ?? ''} isOwn={isOwn} />
      );
  }
}

export function StoredMessage(props: StoredMessageProps): ReactElement {
  return (
    <>
      <MessageContent {...props} />
      {props.row.caption !== undefined && (
        <Text variant="footnote" color="textSecondary">
          {props.row.caption}
        </Text>
      )}
    </>
  );
}
