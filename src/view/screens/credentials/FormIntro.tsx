import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Column, IconTile, SPACING, Text } from '../../../design-system';

interface FormIntroProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function FormIntro({
  icon,
  title,
  children,
}: FormIntroProps): ReactElement {
  return (
    <Column gap="sm" style={{ paddingVertical: SPACING.xs }}>
      <IconTile icon={icon} size={48} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
