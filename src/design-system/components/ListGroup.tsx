import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Section title={title}>
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
