import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import {
  Button,
  ListGroup,
  ListRow,
  showToast,
  SkeletonCards,
  Text,
  useSheet,
} from '../../../design-system';
import { toApiError } from '../../../shared/api/apiError';
import {
  type Device,
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../../../shared/api/generatedApi';
import { formatDay } from '../../../shared/utils/dates';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';

function DeviceRow({ device }: { device: Device }): ReactElement {
  const [signOutDevice, { isLoading }] = useSignOutDeviceMutation();
  const name = device.name || 'Unnamed device';

  async function signOut(): Promise<void> {
    const { error } = await signOutDevice({ id: device.id });
    showToast(error ? toApiError(error).message : `Signed out of ${name}`);
  }

  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={
        device.isCurrent
          ? `Signed in · ${formatDay(device.signedInAt)}`
          : `Last used · ${formatDay(device.lastUsedAt)}`
      }
      trailing={
        !device.isCurrent && (
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out of ${name}`}
            variant="plain"
            size="small"
            isLoading={isLoading}
            onPress={signOut}
            style={{ paddingHorizontal: 0 }}
          />
        )
      }
    />
  );
}

function OtherDevices({ devices }: { devices: Device[] }): ReactElement {
  const sheet = useSheet();
  const [signOutAll] = useSignOutOtherDevicesMutation();

  return (
    <>
      <ListGroup title="Other devices">
        {devices.length === 0 && (
          <ListRow title="None" subtitle="You're only signed in here." />
        )}
        {devices.map(device => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </ListGroup>
      {devices.length > 1 && (
        <Button
          label="Sign out of all others"
          variant="secondary"
          onPress={sheet.open}
        />
      )}
      <ConfirmRequestSheet
        {...sheet}
        title="Sign out everywhere else?"
        message="You'll need your password to sign in on those devices again."
        confirmLabel="Yes, sign out"
        isDestructive
        sendRequest={() => signOutAll().unwrap()}
      />
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const query = useListDevicesQuery();

  return (
    <ScrollScreen title="Signed-in devices" onRefresh={query.refetch}>
      <Text color="textSecondary">
        If you don't recognise a device, sign it out and change your password.
      </Text>
      <QueryView query={query} skeleton={<SkeletonCards heights={[90, 150]} />}>
        {({ items }) => (
          <>
            <ListGroup title="This device">
              {items
                .filter(device => device.isCurrent)
                .map(device => (
                  <DeviceRow key={device.id} device={device} />
                ))}
            </ListGroup>
            <OtherDevices devices={items.filter(device => !device.isCurrent)} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
