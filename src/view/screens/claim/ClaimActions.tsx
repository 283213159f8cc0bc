import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, useSheet } from '../../../design-system';
import {
  type Claim,
  useWithdrawClaimMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { DecisionButton } from './DecisionButton';

function WithdrawButton({ claim }: { claim: Claim }): ReactElement {
  const sheet = useSheet();
  const [withdrawClaim] = useWithdrawClaimMutation();

  return (
    <>
      <Button label="Withdraw claim" variant="secondary" onPress={sheet.open} />
      <ConfirmRequestSheet
        {...sheet}
        title="Withdraw your claim?"
        message={`This completes the order and pays ${claim.seller.username}. You can't report it again.`}
        confirmLabel="Withdraw and complete order"
        cancelLabel="Keep claim open"
        isDestructive
        sendRequest={() => withdrawClaim({ id: claim.orderId }).unwrap()}
      />
    </>
  );
}

export function ClaimActions({ claim }: { claim: Claim }): ReactElement {
  const navigation = useNavigation();
  const { orderId, availableActions } = claim;

  return (
    <>
      {availableActions.includes('respond') && (
        <Button
          label="Respond"
          onPress={() => navigation.navigate('ClaimResponse', { orderId })}
        />
      )}
      {availableActions.includes('withdraw') && (
        <WithdrawButton claim={claim} />
      )}
      {availableActions.includes('decide') && (
        <Row gap="sm">
          <DecisionButton claim={claim} outcome="refund" />
          <DecisionButton claim={claim} outcome="release" />
        </Row>
      )}
    </>
  );
}
