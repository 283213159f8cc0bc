import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  SCREEN_MARGIN,
  SPACING,
} from '../../../design-system';
import { useGetInventorySummaryQuery } from '../../../shared/api/generatedApi';
import type { InventoryStatus } from '../../../shared/api/itemsApi';
import { selectDrafts } from '../../../shared/redux/draftsSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Screen } from '../../elements/Screen';
import { DraftList } from './DraftList';
import { InventoryList } from './InventoryList';

type InventoryTab = InventoryStatus | 'drafts';

const TABS: { value: InventoryTab; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'drafts', label: 'Drafts' },
  { value: 'reserved', label: 'Reserved' },
  { value: 'sold', label: 'Sold' },
];

export function MyItemsScreen(): ReactElement {
  const [tab, setTab] = useState<InventoryTab>('active');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const drafts = useAppSelector(selectDrafts, shallowEqual);
  const { data: summary } = useGetInventorySummaryQuery();
  const counts = {
    active: summary?.activeCount,
    drafts: drafts.length,
    reserved: summary?.reservedCount,
    sold: summary?.soldCount,
  };
  const isSelectable =
    (tab === 'active' || tab === 'reserved') && Boolean(counts[tab]);

  // Back leaves selection mode before it leaves the screen.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  function openTab(value: InventoryTab): void {
    setTab(value);
    setSelectedIds(null);
  }

  const selectButton = (
    <Button
      label={selectedIds ? 'Done' : 'Select'}
      variant="secondary"
      size="small"
      onPress={() => setSelectedIds(selectedIds ? null : [])}
    />
  );

  return (
    <Screen
      title="My items"
      actions={(isSelectable || selectedIds) && selectButton}
    >
      <Column style={styles.tabs}>
        <ChipRow>
          {TABS.map(({ value, label }) => (
            <Chip
              key={value}
              label={counts[value] ? `${label} ${counts[value]}` : label}
              isSelected={value === tab}
              onPress={() => openTab(value)}
            />
          ))}
        </ChipRow>
      </Column>
      {tab === 'drafts' ? (
        <DraftList drafts={drafts} />
      ) : (
        <InventoryList
          key={tab}
          status={tab}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
