import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  ListGroup,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import { ScrollScreen } from '../../elements/Screen';
import { HELP_TOPICS, type HelpEntry } from './helpTopics';

function HelpRow({ question, answer }: HelpEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text weight="medium" style={styles.question}>
          {question}
        </Text>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={18}
          color="textTertiary"
        />
      </Touchable>
      {isExpanded && (
        <Text variant="detail" color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

export function HelpScreen(): ReactElement {
  return (
    <ScrollScreen title="Help">
      {HELP_TOPICS.map(({ title, entries }) => (
        <ListGroup key={title} title={title}>
          {entries.map(entry => (
            <HelpRow key={entry.question} {...entry} />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  question: { flex: 1 },
  answer: { paddingBottom: SPACING.lg },
});
