import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListSearchSuggestionsQuery } from '../../../shared/api/generatedApi';
import type { SearchRequest } from '../../../shared/redux/searchSlice';
import { QueryRow } from './QueryRow';

const DEBOUNCE_DELAY_MS = 120;

/** From this many words, keywords that must all match are likely to find nothing. */
const MIN_DESCRIPTION_WORD_COUNT = 3;

interface SuggestionsProps extends SearchRequest {
  onSelect(request: SearchRequest): void;
}

export function Suggestions({
  text,
  mode,
  onSelect,
}: SuggestionsProps): ReactElement {
  const prefix = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  const { data, isError } = useListSearchSuggestionsQuery(
    { prefix },
    { refetchOnMountOrArgChange: false },
  );
  const typedText = text.trim();
  const suggestions = (isError ? [] : (data?.suggestions ?? [])).filter(
    suggestion => suggestion.toLowerCase() !== typedText.toLowerCase(),
  );
  const isSentence =
    typedText.split(/\s+/).length >= MIN_DESCRIPTION_WORD_COUNT;

  return (
    <View>
      {mode === 'keywords' && (
        <QueryRow
          icon={Search}
          text={`Search for “${typedText}”`}
          onPress={() => onSelect({ text, mode })}
        />
      )}
      {(mode === 'interpretation' || isSentence) && (
        <QueryRow
          icon={Sparkles}
          text="Find items that fit this description"
          onPress={() => onSelect({ text, mode: 'interpretation' })}
        />
      )}
      {suggestions.map(suggestion => (
        <QueryRow
          key={suggestion}
          icon={Search}
          text={suggestion}
          onPress={() => onSelect({ text: suggestion, mode })}
        />
      ))}
    </View>
  );
}
