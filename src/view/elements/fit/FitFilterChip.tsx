import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { Chip } from '../../../design-system';
import { useFitFilter } from '../../../hooks/useFitFilter';
import type { FitFilterKind } from '../../../shared/redux/searchSlice';

const APPEARANCES = {
  sizePreferences: { label: 'My sizes', icon: Shirt },
  referenceMeasurements: { label: 'Fits like mine', icon: Ruler },
};

interface FitFilterChipProps {
  kind: FitFilterKind;
  /** Lets a sheet close before another screen opens. */
  onNavigate?(): void;
}

/** With nothing saved, it asks for the values, and the filter applies once they are saved. */
export function FitFilterChip({
  kind,
  onNavigate,
}: FitFilterChipProps): ReactElement {
  const navigation = useNavigation();
  const { isConfigured, isActive, setEnabled } = useFitFilter(kind);

  function toggleFilter(): void {
    setEnabled(!isActive);

    if (!isConfigured) {
      onNavigate?.();
      navigation.navigate('SizePreferences', { section: kind });
    }
  }

  return (
    <Chip {...APPEARANCES[kind]} isSelected={isActive} onPress={toggleFilter} />
  );
}
