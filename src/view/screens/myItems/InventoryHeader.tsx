import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Notice,
  SPACING,
} from '../../../design-system';
import { useListingPause } from '../../../hooks/useListingPause';
import { useGetOrderCountsQuery } from '../../../shared/api/generatedApi';
import { formatCount } from '../../../shared/utils/text';

export function InventoryHeader(): ReactElement {
  const navigation = useNavigation();
  const toSendCount = useGetOrderCountsQuery().data?.toSendCount;
  const { isPaused, isSaving, resumeListings } = useListingPause();

  return (
    <Column gap="md" style={styles.header}>
      {isPaused && (
        <Notice
          tone="warning"
          icon={TreePalm}
          title="Holiday mode is on"
          message="Buyers can't find or buy your items. Open orders still need sending."
        >
          <Button
            label="I'm back"
            variant="secondary"
            size="small"
            isLoading={isSaving}
            onPress={resumeListings}
          />
        </Notice>
      )}
      <ListGroup>
        <ListRow
          icon={Package}
          title="To send"
          value={toSendCount ? formatCount(toSendCount, 'parcel') : undefined}
          onPress={() => navigation.navigate('Orders', { tab: 'to_send' })}
        />
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
