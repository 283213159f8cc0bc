import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { RADIUS } from '../tokens';
import { ChoiceRow } from './ChoiceRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField } from './TextField';

const MAX_VISIBLE_OPTIONS = 60;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** A colour swatch. */
  hex?: string;
}

interface OptionListProps<Value extends string> {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onToggle(value: Value): void;
  /** Adds a search field with this label. */
  searchLabel?: string;
  /** Offers the search text itself when no option has that label. */
  createOption?(text: string): Option<Value>;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.&-]/g, '');
}

export function OptionList<Value extends string>({
  role,
  options,
  selectedValues,
  onToggle,
  searchLabel,
  createOption,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText);
  // In a long list, what was selected on opening comes first. Later choices move nothing.
  const [leadingValues] = useState(
    searchLabel === undefined ? [] : selectedValues,
  );
  const matches = options
    .filter(option => normalizeText(option.label).includes(searchKey))
    .sort(
      (first, second) =>
        Number(leadingValues.includes(second.value)) -
        Number(leadingValues.includes(first.value)),
    );
  const visibleOptions = matches.filter(
    (option, index) =>
      index < MAX_VISIBLE_OPTIONS || selectedValues.includes(option.value),
  );

  if (
    createOption &&
    searchKey &&
    !matches.some(({ label }) => normalizeText(label) === searchKey)
  ) {
    visibleOptions.push(createOption(searchText.trim()));
  }

  return (
    <>
      {searchLabel !== undefined && (
        <TextField
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          leading={<Icon icon={Search} color="textTertiary" />}
        />
      )}
      <View>
        {visibleOptions.map(({ value, label, description, hex }) => (
          <ChoiceRow
            key={value}
            role={role}
            label={label}
            description={description}
            leading={
              hex ? (
                <View style={[styles.swatch, { backgroundColor: hex }]} />
              ) : null
            }
            isChecked={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </View>
      {visibleOptions.length === 0 && (
        <Text color="textSecondary">Nothing matches that.</Text>
      )}
      {matches.length > visibleOptions.length && (
        <Text color="textSecondary">Search above to see more.</Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  swatch: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
