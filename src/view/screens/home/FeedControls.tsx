import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Row, TabSwitcher } from '../../../design-system';
import type { Category } from '../../../shared/api/generatedApi';
import { CATEGORY_LABELS, toOptions } from '../../../shared/utils/itemLabels';
import { FitFilterChip } from '../../elements/fit/FitFilterChip';
import { FeedSettingsButton } from './FeedSettingsButton';

const TABS = [
  { value: 'all', label: 'For you' },
  { value: 'following', label: 'Following' },
] as const;

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...toOptions(CATEGORY_LABELS),
];

export interface FeedFilter {
  tab: (typeof TABS)[number]['value'];
  category?: Category;
}

interface FeedControlsProps {
  filter: FeedFilter;
  onChange(filter: FeedFilter): void;
}

export function FeedControls({
  filter,
  onChange,
}: FeedControlsProps): ReactElement {
  return (
    <View>
      <Row justify="space-between">
        <TabSwitcher
          tabs={TABS}
          value={filter.tab}
          onChange={tab => onChange({ ...filter, tab })}
        />
        {filter.tab === 'all' && <FeedSettingsButton />}
      </Row>
      <ChipRow>
        <FitFilterChip kind="sizePreferences" />
        {CATEGORY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === filter.category}
            onPress={() => onChange({ ...filter, category: value })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
