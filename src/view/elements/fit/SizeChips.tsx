import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipRow,
  Row,
  Section,
  Skeleton,
  SkeletonBlock,
} from '../../../design-system';
import type { ListingOptions } from '../../../shared/api/generatedApi';
import type { SIZE_GROUPS } from '../../../shared/utils/searchFilters';

// Wide enough for a three-character size, so that the chips form columns.
const MIN_CHIP_WIDTH = 64;
const SKELETON_CHIP_COUNT = 40;

interface SizeChipsProps {
  group: (typeof SIZE_GROUPS)[number];
  /** The sizes of every category. Only those of `group` are shown. */
  sizes: ListingOptions['sizes'];
  selectedLabels: string[];
  onToggle(label: string): void;
}

/** Each scale starts a new row, which separates "4XL" from "4". */
function getSizeScale(label: string): 'letter' | 'number' | 'other' {
  if (/[SML]$/.test(label)) {
    return 'letter';
  }

  return /^\d/.test(label) ? 'number' : 'other';
}

export function SizeChips({
  group,
  sizes,
  selectedLabels,
  onToggle,
}: SizeChipsProps): ReactElement {
  const labels = sizes
    .filter(size => size.category === group.category)
    .map(size => size.label);
  const scales = [...new Set(labels.map(getSizeScale))];

  return (
    <Section title={group.title}>
      {scales.map(scale => (
        <ChipRow key={scale} isWrapping>
          {labels
            .filter(label => getSizeScale(label) === scale)
            .map(label => (
              <View key={label} style={styles.cell}>
                <Chip
                  label={label}
                  accessibilityLabel={`${label}, ${group.category}`}
                  isSelected={selectedLabels.includes(label)}
                  onPress={() => onToggle(label)}
                />
              </View>
            ))}
        </ChipRow>
      ))}
    </Section>
  );
}

export function SizeChipsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="30%" height={18} />
      <Row isWrapping gap="sm">
        {Array.from({ length: SKELETON_CHIP_COUNT }, (_, index) => (
          <SkeletonBlock
            key={index}
            width={MIN_CHIP_WIDTH}
            height={36}
            radius="pill"
          />
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: MIN_CHIP_WIDTH } });
