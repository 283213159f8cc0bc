import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** Content under a small heading. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}
