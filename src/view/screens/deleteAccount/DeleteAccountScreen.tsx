import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  showToast,
  SkeletonCards,
  useSheet,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubmit } from '../../../hooks/useSubmit';
import { deleteAccount } from '../../../shared/api/accountApi';
import { toApiError } from '../../../shared/api/apiError';
import { useGetDeletionPreviewQuery } from '../../../shared/api/generatedApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { QueryView } from '../../elements/QueryView';
import { ScrollScreen } from '../../elements/Screen';
import { BlockerList } from './BlockerList';
import { DeletionConsequences } from './DeletionConsequences';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const isOnline = useIsOnline();
  const query = useGetDeletionPreviewQuery();
  const sheet = useSheet();
  const form = useForm({ defaultValues: { password: '' } });

  const submission = useSubmit(form, async body => {
    try {
      const isDeleted = await dispatch(deleteAccount(account.id, body));
      showToast(
        isDeleted
          ? 'Your account has been deleted'
          : 'You were signed out before we could confirm the deletion. Sign in to check.',
      );
    } catch (error) {
      if (toApiError(error).code !== 'deletion_blocked') {
        throw error;
      }

      // An order arrived after the screen loaded.
      await query.refetch();
      sheet.onClose();
    }
  });

  return (
    <ScrollScreen
      title="Delete account"
      onRefresh={query.refetch}
      footer={
        query.currentData?.blockers.length === 0 && (
          <Button
            label="Delete my account"
            variant="danger"
            onPress={sheet.open}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[320]} />}>
        {preview =>
          preview.blockers.length > 0 ? (
            <BlockerList blockers={preview.blockers} />
          ) : (
            <DeletionConsequences preview={preview} />
          )
        }
      </QueryView>
      <ConfirmSheet
        {...sheet}
        title="Delete your account?"
        message="This can't be undone. Enter your password to confirm."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={submission.isSubmitting}
        isOffline={!isOnline}
        error={submission.error?.message}
        onConfirm={submission.submit}
      >
        <FormPasswordField
          control={form.control}
          name="password"
          returnKeyType="done"
        />
      </ConfirmSheet>
    </ScrollScreen>
  );
}
