import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Chip,
  Column,
  Row,
  SCREEN_MARGIN,
  SPACING,
  Switch,
  Text,
} from '../../../design-system';
import type { SearchRequest } from '../../../shared/redux/searchSlice';
import { SearchField } from './SearchField';

interface SearchHeaderProps extends SearchRequest {
  inputRef: Ref<TextInput>;
  onChangeText(text: string): void;
  onSubmit(request: SearchRequest): void;
  onOpenFilters(): void;
}

export function SearchHeader({
  text,
  mode,
  inputRef,
  onChangeText,
  onSubmit,
  onOpenFilters,
}: SearchHeaderProps): ReactElement {
  return (
    <Column gap="xs" style={styles.header}>
      <SearchField
        ref={inputRef}
        text={text}
        mode={mode}
        onChangeText={onChangeText}
        onSubmit={() => onSubmit({ text, mode })}
      />
      <Row gap="sm">
        <Switch
          accessibilityLabel="Describe it"
          isOn={mode === 'interpretation'}
          onChange={isOn =>
            onSubmit({ text, mode: isOn ? 'interpretation' : 'keywords' })
          }
        />
        <Text
          aria-hidden
          variant="label"
          maxFontSizeMultiplier={1.5}
          style={styles.switchLabel}
        >
          Describe it
        </Text>
        <Chip
          label="Filters"
          icon={SlidersHorizontal}
          onPress={onOpenFilters}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  switchLabel: { flex: 1 },
});
