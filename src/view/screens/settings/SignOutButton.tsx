import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button, ConfirmSheet, useSheet } from '../../../design-system';
import { useSignOut } from '../../../hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const sheet = useSheet();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet}
        title="Sign out?"
        message="Your drafts stay on this phone for when you sign in again."
        confirmLabel="Yes, sign out"
        isLoading={isSigningOut}
        onConfirm={signOut}
      />
    </>
  );
}
