import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Row, showToast, useSheet } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { toApiError } from '../../../shared/api/apiError';
import {
  type Order,
  useConfirmOrderMutation,
  useShipOrderMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { OfflineCaption } from '../../elements/OfflineCaption';
import { GetLabelButton } from './GetLabelButton';

/** These send a request and are disabled offline. The other actions only open a screen. */
const UPDATE_ACTIONS = ['get_label', 'ship', 'confirm'] as const;

function ShipButton({ orderId }: { orderId: string }): ReactElement {
  const isOnline = useIsOnline();
  const [shipOrder, request] = useShipOrderMutation();

  async function markShipped(): Promise<void> {
    const { error } = await shipOrder({ id: orderId });
    showToast(error ? toApiError(error).message : 'Marked as shipped');
  }

  return (
    <Button
      label="Mark shipped"
      isFlexible
      isLoading={request.isLoading}
      isDisabled={!isOnline}
      onPress={markShipped}
    />
  );
}

function ConfirmButton({ order }: { order: Order }): ReactElement {
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const [confirmOrder] = useConfirmOrderMutation();

  return (
    <>
      <Button
        label="Confirm received"
        isFlexible
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmRequestSheet
        {...sheet}
        title="Happy with your order?"
        message={`We'll pay ${order.otherParty.username} now, and you won't be able to report a problem afterwards.`}
        confirmLabel="Yes, everything's OK"
        sendRequest={() => confirmOrder({ id: order.id }).unwrap()}
      />
    </>
  );
}

/** Cancelling is kept out of the action bar, away from the order's next step. */
export function hasBarActions({ availableActions }: Order): boolean {
  return availableActions.some(action => action !== 'cancel');
}

export function OrderActions({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { id: orderId, availableActions: actions } = order;
  const hasUpdateAction = UPDATE_ACTIONS.some(action =>
    actions.includes(action),
  );

  return (
    <>
      {hasUpdateAction && (
        <OfflineCaption text="You need to be online to update this order." />
      )}
      <Row gap="sm" align="stretch">
        {actions.includes('get_label') && <GetLabelButton orderId={orderId} />}
        {actions.includes('open_label') && (
          <Button
            label="Open label"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Label', { orderId })}
          />
        )}
        {actions.includes('ship') && <ShipButton orderId={orderId} />}
        {actions.includes('report_problem') && (
          <Button
            label="Report a problem"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('ReportProblem', { orderId })}
          />
        )}
        {actions.includes('confirm') && <ConfirmButton order={order} />}
        {actions.includes('view_claim') && (
          <Button
            label="View claim"
            variant={order.status === 'disputed' ? 'primary' : 'secondary'}
            isFlexible
            onPress={() => navigation.navigate('Claim', { orderId })}
          />
        )}
        {actions.includes('review') && (
          <Button
            label="Leave review"
            isFlexible
            onPress={() => navigation.navigate('LeaveReview', { orderId })}
          />
        )}
      </Row>
    </>
  );
}
