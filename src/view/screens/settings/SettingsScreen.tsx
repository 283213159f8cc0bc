import Ban from 'lucide-react-native/icons/ban';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../navigation/routes';
import { useCreateDataExportMutation } from '../../../shared/api/generatedApi';
import { ScrollScreen } from '../../elements/Screen';
import { AccountCard } from './AccountCard';
import { AppearanceCard } from './AppearanceCard';
import { ExportRow } from './ExportRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const { verified } = useAccount();
  const [createExport] = useCreateDataExportMutation();

  return (
    <ScrollScreen title="Settings">
      <AccountCard />
      <AppearanceCard />
      <ListGroup title="Buying and selling">
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon={MapPin}
          title="Addresses"
          onPress={() => navigate('Addresses')}
        />
        <ListRow
          icon={CreditCard}
          title="Cards"
          onPress={() => navigate('Cards')}
        />
        <ListRow
          icon={BadgeCheck}
          title={verified ? 'Identity verified' : 'Verify identity'}
          onPress={() => navigate('Identity')}
        />
      </ListGroup>
      <ListGroup title="Security">
        <ListRow
          icon={Mail}
          title="Change email"
          onPress={() => navigate('ChangeEmail')}
        />
        <ListRow
          icon={KeyRound}
          title="Change password"
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          icon={Smartphone}
          title="Signed-in devices"
          onPress={() => navigate('Devices')}
        />
        <ListRow
          icon={UserX}
          title="Blocked members"
          onPress={() => navigate('BlockedMembers')}
        />
      </ListGroup>
      <ListGroup title="About Rehang">
        <ListRow
          icon={LifeBuoy}
          title="Help"
          onPress={() => navigate('Help')}
        />
        <ListRow
          icon={ScrollText}
          title="Terms of use"
          onPress={() => navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={Lock}
          title="Privacy notice"
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon={Ban}
          title="Prohibited items"
          onPress={() => navigate('Legal', { document: 'prohibitedItems' })}
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ExportRow createExport={() => createExport().unwrap()} />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutButton />
    </ScrollScreen>
  );
}
