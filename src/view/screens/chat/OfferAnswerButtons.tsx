import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, showToast } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toApiError } from '../../../shared/api/apiError';
import {
  type Offer,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
} from '../../../shared/api/generatedApi';
import { OfflineCaption } from '../../elements/OfflineCaption';

interface OfferAnswerButtonsProps {
  offer: Offer;
  onCounter(): void;
}

export function OfferAnswerButtons({
  offer,
  onCounter,
}: OfferAnswerButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const [acceptOffer, acceptRequest] = useAcceptOfferMutation();
  const [declineOffer, declineRequest] = useDeclineOfferMutation();

  function sendAnswer(
    answerOffer: typeof acceptOffer | typeof declineOffer,
  ): void {
    answerOffer({ id: offer.id })
      .unwrap()
      .catch((error: unknown) => showToast(toApiError(error).message));
  }

  return (
    <Column gap="sm">
      <OfflineCaption text="You need to be online to answer." />
      <Button
        label="Accept"
        size="small"
        isLoading={acceptRequest.isLoading}
        isDisabled={!isOnline || declineRequest.isLoading}
        onPress={() => sendAnswer(acceptOffer)}
      />
      <Row gap="sm" isWrapping>
        <Button
          label="Decline"
          variant="secondary"
          size="small"
          isLoading={declineRequest.isLoading}
          isDisabled={!isOnline || acceptRequest.isLoading}
          onPress={() => sendAnswer(declineOffer)}
          style={styles.answer}
        />
        <Button
          label="Counter"
          variant="secondary"
          size="small"
          isDisabled={!isOnline}
          onPress={onCounter}
          style={styles.answer}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
