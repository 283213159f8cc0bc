import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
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
  CountBadge,
  IconButton,
  ListGroup,
  ListRow,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useOrderActionCount } from '../../../hooks/useOrderActionCount';
import { ScrollScreen } from '../../elements/Screen';
import { ListingPauseRow } from './ListingPauseRow';
import { PublicProfileLink } from './PublicProfileLink';
import { WalletLink } from './WalletLink';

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
      <PublicProfileLink />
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
