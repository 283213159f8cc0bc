import type { ReactElement, ReactNode } from 'react';
import { Column, Row, useIsLargeText } from '../../design-system';

interface SplitRowProps {
  children: ReactNode;
  trailing: ReactNode;
}

/** Fills the rest of a row. `trailing` stands at its end, or under `children` when the text is large. */
export function SplitRow({ children, trailing }: SplitRowProps): ReactElement {
  if (useIsLargeText()) {
    return (
      <Column isFlexible>
        {children}
        <Row>{trailing}</Row>
      </Column>
    );
  }

  return (
    <Row isFlexible gap="md">
      <Column isFlexible>{children}</Column>
      <Row>{trailing}</Row>
    </Row>
  );
}
