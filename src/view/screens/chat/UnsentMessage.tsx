import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Text } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../shared/redux/hooks';
import {
  messageDequeued,
  messageRetried,
  type OutboxEntry,
} from '../../../shared/redux/outboxSlice';
import { Bubble, BUBBLE_STYLES } from './Bubble';

export function UnsentMessage({ entry }: { entry: OutboxEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { photoStorage } = useServices();
  const { clientMessageId, text, photoFileName, errorMessage } = entry;

  return (
    <>
      <View style={[BUBBLE_STYLES.frame, styles.content]}>
        {photoFileName !== undefined && (
          <Image
            source={photoStorage.getPhotoUri(photoFileName)}
            recyclingKey={clientMessageId}
            accessibilityLabel="Your photo"
            style={BUBBLE_STYLES.photo}
          />
        )}
        {text !== undefined && <Bubble text={text} isOwn />}
      </View>
      {errorMessage === undefined ? (
        <Text variant="footnote" color="textSecondary">
          {isOnline ? 'Sending…' : "Sends when you're back online"}
        </Text>
      ) : (
        <>
          <Text
            role="alert"
            variant="footnote"
            color="danger"
            align="right"
            style={BUBBLE_STYLES.frame}
          >
            Not sent. {errorMessage}
          </Text>
          <Row gap="sm">
            <Button
              label="Delete"
              variant="plain"
              size="small"
              onPress={() => dispatch(messageDequeued({ clientMessageId }))}
            />
            <Button
              label="Retry"
              variant="secondary"
              size="small"
              onPress={() => dispatch(messageRetried({ clientMessageId }))}
            />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { opacity: 0.75 } });
