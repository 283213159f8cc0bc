import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../design-system';

interface QueueCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  tags: ReactNode;
  onPress(): void;
}

export function QueueCard({
  leading,
  title,
  subtitle,
  tags,
  onPress,
}: QueueCardProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        <Row gap="md">
          {leading}
          <Column isFlexible gap="sm">
            <Column>
              <Text weight="bold" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            </Column>
            <Row isWrapping gap="xs">
              {tags}
            </Row>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textTertiary" />
        </Row>
      </Card>
    </Touchable>
  );
}
