import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement } from 'react';
import { IconButton, Row, Text } from '../../../../design-system';

export function PreviewHeader(): ReactElement {
  const navigation = useNavigation();

  return (
    <Row gap="sm" justify="space-between">
      <Text variant="label">Only you can see this preview</Text>
      <IconButton
        icon={X}
        variant="scrim"
        accessibilityLabel="Close"
        onPress={navigation.goBack}
      />
    </Row>
  );
}
