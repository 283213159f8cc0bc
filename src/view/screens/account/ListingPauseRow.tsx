import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { ListRow, Switch, useSheet } from '../../../design-system';
import { useListingPause } from '../../../hooks/useListingPause';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';

export function ListingPauseRow(): ReactElement {
  const sheet = useSheet();
  const { isPaused, pauseListings, resumeListings } = useListingPause();

  return (
    <>
      <ListRow
        icon={TreePalm}
        title="Holiday mode"
        subtitle={isPaused ? 'Your listings are paused' : undefined}
        trailing={
          <Switch
            accessibilityLabel="Holiday mode"
            isOn={isPaused}
            onChange={isPaused ? resumeListings : sheet.open}
          />
        }
      />
      <ConfirmRequestSheet
        {...sheet}
        title="Turn on holiday mode?"
        message="Your items leave feeds and search, and nobody can buy them or make an offer. They keep their favourites. Open orders still need sending."
        confirmLabel="Pause my listings"

        sendRequest={pauseListings}
      />
    </>
  );
}
