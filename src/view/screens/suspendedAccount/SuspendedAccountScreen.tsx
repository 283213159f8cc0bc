import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  ListGroup,
  ListRow,
  showToast,
  useSheet,
} from '../../../design-system';
import {
  useDeleteSuspendedAccountMutation,
  useExportSuspendedAccountMutation,
} from '../../../shared/api/generatedApi';
import { ConfirmRequestSheet } from '../../elements/ConfirmRequestSheet';
import { ScrollScreen } from '../../elements/Screen';
import { FormIntro } from '../credentials/FormIntro';
import { ExportRow } from '../settings/ExportRow';

export interface Credentials {
  email: string;
  password: string;
}

/**
 * A suspended member has no session, so each request carries `credentials`.
 * This is not a route, which keeps the password out of the navigation state.
 */
export function SuspendedAccountScreen({
  credentials,
}: {
  credentials: Credentials;
}): ReactElement {
  const navigation = useNavigation();
  const deletionSheet = useSheet();
  const [exportAccount] = useExportSuspendedAccountMutation();
  const [deleteAccount] = useDeleteSuspendedAccountMutation();

  async function sendDeletion(): Promise<void> {
    await deleteAccount({ body: credentials }).unwrap();
    showToast('Your account has been deleted');
    navigation.goBack();
  }

  return (
    <ScrollScreen>
      <FormIntro icon={ShieldAlert} title="Your account is suspended">
        We've emailed you the reason. If you think we got it wrong, reply to
        that email to appeal.
      </FormIntro>
      <ListGroup title="Your data">
        <ExportRow
          createExport={() => exportAccount({ body: credentials }).unwrap()}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={deletionSheet.open}
        />
      </ListGroup>
      <ConfirmRequestSheet
        {...deletionSheet}
        title="Delete your account?"
        message="This can't be undone, and your email address can't open a new account. Any money in your wallet stays owed to you, and we'll email you how to claim it."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        sendRequest={sendDeletion}
      />
    </ScrollScreen>
  );
}
