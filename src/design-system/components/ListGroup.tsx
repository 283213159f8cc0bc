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
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
