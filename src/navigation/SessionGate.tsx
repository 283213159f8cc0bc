import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../design-system';
import { AccountContext } from '../hooks/useAccount';
import { RealtimeProvider } from '../shared/realtime/RealtimeProvider';
import { useAppSelector } from '../shared/redux/hooks';
import { AppNavigation } from './AppNavigation';
import { usePendingLink } from './usePendingLink';

/** Signing in or out replaces the whole navigation tree, so no screen outlives its user. */
export function SessionGate({ apiUrl }: { apiUrl: string }): ReactElement {
  const colors = useColors();
  const { isRestored, token } = useAppSelector(state => state.session);
  const account = useAppSelector(state => state.account);
  const pendingLink = usePendingLink();

  if (!isRestored) {
    return <View style={{ flex: 1, backgroundColor: colors.heroDeep }} />;
  }

  if (!token || !account) {
    return <AppNavigation isSignedIn={false} pendingLink={pendingLink} />;
  }

  return (
    <AccountContext value={account}>
      <RealtimeProvider apiUrl={apiUrl} token={token}>
        <AppNavigation isSignedIn pendingLink={pendingLink} />
      </RealtimeProvider>
    </AccountContext>
  );
}
