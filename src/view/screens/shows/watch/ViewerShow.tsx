import { nanoid } from '@reduxjs/toolkit';
import Flag from 'lucide-react-native/icons/flag';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import {
  Button,
  type MenuAction,
  MenuSheet,
  Sheet,
  useSheet,
} from '../../../../design-system';
import { useAccount } from '../../../../hooks/useAccount';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { Item, LiveShow } from '../../../../shared/api/generatedApi';
import { CheckoutSheet } from '../../../elements/checkout/CheckoutSheet';
import { useReportSheet } from '../../../elements/useReportSheet';
import { useEndShowAction } from '../../moderation/useEndShowAction';
import { ShowShareSheet } from '../ShowShareSheet';
import { ShowItemList } from './ShowItemList';
import { ShowOverview } from './ShowOverview';
import { ViewerStage } from './ViewerStage';

/** The sheets live here, so that a checkout outlasts the end of the show. */
export function ViewerShow({ show }: { show: LiveShow }): ReactElement {
  const isOnline = useIsOnline();
  const shareSheet = useSheet();
  const itemsSheet = useSheet();
  const menuSheet = useSheet();
  const checkoutSheet = useSheet();
  const report = useReportSheet();
  const endShow = useEndShowAction(show);
  const isModerator = useAccount().role === 'moderator';
  const [purchase, setPurchase] = useState<{ key: string; itemId: string }>();
  const [isMuted, setIsMuted] = useState(false);
  const [isInPictureInPicture, setIsInPictureInPicture] = useState(false);
  // A host cannot hide the video from a moderator by blocking them.
  const isWatching =
    show.status === 'live' && (isModerator || !show.isViewerExcluded);

  function openCheckout(item: Item): void {
    setPurchase({ key: nanoid(), itemId: item.id });
    itemsSheet.onClose();
    checkoutSheet.open();
  }

  function renderBuyButton(item: Item): ReactElement {
    return (
      <Button
        label="Buy"
        accessibilityLabel={`Buy ${item.title}`}
        size="small"
        isDisabled={!isOnline}
        onPress={() => openCheckout(item)}
      />
    );
  }

  const itemRows = (
    <ShowItemList
      items={show.items}
      renderAction={renderBuyButton}
      onLeave={itemsSheet.onClose}
    />
  );
  const soundAction: MenuAction = {
    title: isMuted ? 'Turn sound on' : 'Mute',
    icon: isMuted ? Volume2 : VolumeX,
    onPress: () => setIsMuted(!isMuted),
  };
  const reportAction: MenuAction = {
    title: 'Report show',
    icon: Flag,
    isDestructive: true,
    onPress: () => report.open({ type: 'show', id: show.id }),
  };

  return (
    <>
      {/* The player must stay mounted for as long as its floating window is open. */}
      {isWatching || isInPictureInPicture ? (
        <ViewerStage
          show={show}
          isMuted={isMuted || !isWatching}
          isCheckoutOpen={checkoutSheet.isOpen}
          isInPictureInPicture={isInPictureInPicture}
          onPictureInPictureChange={setIsInPictureInPicture}
          renderBuyButton={renderBuyButton}
          onShare={shareSheet.open}
          onReportMessage={({ id }) =>
            report.open({ type: 'show_message', id })
          }
          onOpenItems={itemsSheet.open}
          onOpenMenu={menuSheet.open}
        />
      ) : (
        <ShowOverview
          show={show}
          itemRows={itemRows}
          onShare={shareSheet.open}
          onOpenMenu={menuSheet.open}
        />
      )}
      <Sheet {...itemsSheet} title="In this show">
        {itemRows}
      </Sheet>
      <MenuSheet
        {...menuSheet}
        title={show.title}
        actions={[
          ...(isWatching ? [soundAction] : []),
          reportAction,
          ...(isModerator && show.status !== 'ended' ? [endShow.action] : []),
        ]}
      />
      <ShowShareSheet {...shareSheet} show={show} />
      {purchase && (
        <CheckoutSheet
          {...checkoutSheet}
          key={purchase.key}
          itemIds={[purchase.itemId]}
        />
      )}
      {report.sheet}
      {endShow.sheet}
    </>
  );
}
