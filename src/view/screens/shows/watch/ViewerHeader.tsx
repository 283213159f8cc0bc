import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton, Row } from '../../../../design-system';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { LiveBadge } from '../stage/LiveBadge';
import { HostIdentity } from './HostIdentity';

const MIN_SINGLE_ROW_WIDTH = 390;

export function ViewerHeader({ show }: { show: LiveShow }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  // The server's count can lag this viewer's arrival by a few seconds.
  const badge = <LiveBadge viewerCount={Math.max(show.viewerCount, 1)} />;

  return (
    <>
      <Row gap="sm">
        <HostIdentity host={show.host} surface="media" />
        {isSingleRow && badge}
        <IconButton
          icon={X}
          variant="scrim"
          accessibilityLabel="Leave show"
          onPress={navigation.goBack}
        />
      </Row>
      {!isSingleRow && badge}
    </>
  );
}
