import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../design-system';
import type { SearchRequest } from '../../../shared/redux/searchSlice';
import { QueryRow } from './QueryRow';

const EXAMPLES = [
  'something warm for a winter hike',
  'size 12 dress, twenty quid max',
  "a jumper that isn't wool",
];

export function DescriptionExamples({
  onSelect,
}: {
  onSelect(request: SearchRequest): void;
}): ReactElement {
  return (
    <ListGroup title="Say it in your own words, like this">
      {EXAMPLES.map(text => (
        <QueryRow
          key={text}
          icon={Sparkles}
          text={text}
          onPress={() => onSelect({ text, mode: 'interpretation' })}
        />
      ))}
    </ListGroup>
  );
}
