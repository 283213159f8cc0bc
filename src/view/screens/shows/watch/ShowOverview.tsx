import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radio from 'lucide-react-native/icons/radio';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  Notice,
  RADIUS,
  Row,
  Section,
  Tag,
  Text,
} from '../../../../design-system';
import type { LiveShow } from '../../../../shared/api/generatedApi';
import { formatShowTime } from '../../../../shared/utils/showLabels';
import { PhotoView } from '../../../elements/PhotoView';
import { ScrollScreen } from '../../../elements/Screen';
import { HostIdentity } from './HostIdentity';

interface ShowOverviewProps {
  show: LiveShow;
  itemRows: ReactNode;
  onShare(): void;
  onOpenMenu(): void;
}

function describeStatus(show: LiveShow): {
  tag: string;
  title: string;
  message: string;
} {
  if (show.status !== 'ended') {
    return {
      tag: formatShowTime(show),
      title: "This show hasn't started yet",
      message: `Followers of ${show.host.username} get an alert when it does.`,
    };
  }

  const message = 'Anything unsold is still yours to buy.';

  return show.startedAt
    ? { tag: 'Ended', title: 'This show has ended', message }
    : { tag: 'Cancelled', title: "This show didn't go ahead", message };
}

/** What a viewer sees of a show that is not playing for them. */
export function ShowOverview({
  show,
  itemRows,
  onShare,
  onOpenMenu,
}: ShowOverviewProps): ReactElement {
  const navigation = useNavigation();
  const isEnded = show.status === 'ended';
  const { tag, ...notice } = describeStatus(show);
  const listAction = {
    label: 'See other shows',
    onPress: () => navigation.navigate('Shows', undefined, { pop: true }),
  };

  if (show.isViewerExcluded || show.endReason === 'moderator') {
    return (
      <ScrollScreen variant="modal">
        <EmptyState
          icon={Radio}
          title={isEnded ? 'This show has ended' : "You can't join this show"}
          message={
            isEnded
              ? 'It is no longer available.'
              : 'The host has removed you, or one of you has blocked the other.'
          }
          action={listAction}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      variant="modal"
      actions={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="More"
          onPress={onOpenMenu}
        />
      }
      footer={
        isEnded ? (
          <Button {...listAction} />
        ) : (
          <Button label="Share" icon={Share} onPress={onShare} />
        )
      }
    >
      {show.coverPhoto && (
        <PhotoView photo={show.coverPhoto} size="detail" style={styles.cover} />
      )}
      <Tag label={tag} tone={isEnded ? 'neutral' : 'info'} />
      <Text role="heading" variant="title">
        {show.title}
      </Text>
      <Row>
        <HostIdentity host={show.host} surface="canvas" />
      </Row>
      <Notice {...notice} icon={isEnded ? Radio : Bell} />
      {show.items.length > 0 && (
        <Section title="In this show">
          <Column gap="md">{itemRows}</Column>
        </Section>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 16 / 10, borderRadius: RADIUS.hero },
});
