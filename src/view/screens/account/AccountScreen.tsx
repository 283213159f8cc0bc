import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import {
  Avatar,
  Column,
  CountBadge,
  HeroCard,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Text,
  Touchable,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useOrderActionCount } from '../../../hooks/useOrderActionCount';
import { useGetWalletQuery } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { RatingSummary } from '../../elements/RatingSummary';
import { ScrollScreen } from '../../elements/Screen';
import { Username } from '../../elements/Username';
import { ListingPauseRow } from './ListingPauseRow';

function IdentityLink(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <Touchable
      aria-label="View my profile"
      onPress={() => navigation.navigate('Profile', { userId: account.id })}
    >
      <Row gap="lg">
        <Avatar
          name={account.username}
          imageUrl={account.avatarUrl}
          size={72}
        />
        <Column isFlexible align="flex-start">
          <Username user={account} variant="heading" />
          <RatingSummary user={account} />
          <Text variant="label" color="link">
            View my profile
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textTertiary" />
      </Row>
    </Touchable>
  );
}

function WalletLink(): ReactElement {
  const navigation = useNavigation();
  const { data: wallet } = useGetWalletQuery();

  return (
    <Touchable
      aria-label="Wallet"
      onPress={() => navigation.navigate('Wallet')}
    >
      <HeroCard>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="detail" color="onHeroSecondary">
              Wallet
            </Text>
            <Text variant="title" color="onHero">
              {wallet ? formatPrice(wallet.availableMinor) : '£–.––'}
            </Text>
          </Column>
          {wallet && wallet.pendingMinor > 0 && (
            <Text variant="detail" color="onHeroSecondary">
              {formatPrice(wallet.pendingMinor)} pending
            </Text>
          )}
          <Icon icon={ChevronRight} color="onHero" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}

export function AccountScreen(): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const orderActionCount = useOrderActionCount();

  return (
    <ScrollScreen
      variant="tab"
      title="Profile"
      actions={
        <IconButton
          icon={Settings}
          accessibilityLabel="Settings"
          onPress={() => navigate('Settings')}
        />
      }
    >
      <IdentityLink />
      <WalletLink />
      {account.role === 'moderator' && (
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title="Moderator console"
            onPress={() => navigate('ModeratorConsole')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={Package}
          title="Orders"
          trailing={
            orderActionCount > 0 ? (
              <CountBadge count={orderActionCount} />
            ) : undefined
          }
          onPress={() => navigate('Orders')}
        />
        <ListRow
          icon={Shirt}
          title="My items"
          onPress={() => navigate('MyItems')}
        />
        <ListRow
          icon={Radio}
          title="Go live"
          onPress={() => navigate('CreateShow')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Heart}
          title="Favourites"
          onPress={() => navigate('Favourites')}
        />
        <ListRow
          icon={Bookmark}
          title="Saved searches"
          onPress={() => navigate('SavedSearches')}
        />
        <ListRow
          icon={Users}
          title="Following"
          onPress={() => navigate('Following')}
        />
        <ListRow
          icon={Ruler}
          title="My sizes and fit"
          onPress={() => navigate('SizePreferences')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Layers}
          title="Bundle discounts"
          onPress={() => navigate('BundleDiscounts')}
        />
        <ListingPauseRow />
      </ListGroup>
    </ScrollScreen>
  );
}
