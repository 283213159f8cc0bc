import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Chip,
  ChipRow,
  Sheet,
  type SheetState,
  showToast,
  Text,
  useSheet,
} from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';

export interface ReasonPrompt {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Whether the affected member reads the reason. The audit log always keeps it. */
  isShownToMember?: boolean;
  /** Common reasons, by their short labels. */
  templates?: Record<string, string>;
}

interface ReasonRequest extends ReasonPrompt {
  /** The record that the action applies to. */
  subjectId: string;
  sendReason(reason: string): Promise<unknown>;
}

/** Confirms a moderator's action, and asks for its reason. */
export function useReasonSheet(): {
  open(request: ReasonRequest): void;
  sheet: ReactElement | null;
} {
  const sheet = useSheet();
  const [request, setRequest] = useState<ReasonRequest>();

  return {
    open(nextRequest) {
      setRequest(nextRequest);
      sheet.open();
    },
    sheet: request ? (
      // The key keeps a draft while the sheet is closed, until the action changes.
      <ReasonSheet
        {...sheet}
        key={`${request.subjectId}:${request.title}`}
        request={request}
      />
    ) : null,
  };
}

function ReasonSheet({
  request,
  ...sheet
}: SheetState & { request: ReasonRequest }): ReactElement {
  const form = useForm({ defaultValues: { reason: '' } });
  const submission = useSubmit(form, async ({ reason }) => {
    await request.sendReason(reason);
    sheet.onClose();
    showToast(request.successMessage);
  });

  return (
    <Sheet {...sheet} title={request.title}>
      <Text color="textSecondary">{request.message}</Text>
      {request.templates && (
        <ChipRow isWrapping>
          {Object.entries(request.templates).map(([label, reason]) => (
            <Chip
              key={label}
              label={label}
              variant="tinted"
              icon={PenLine}
              onPress={() =>
                form.setValue('reason', reason, { shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={
          request.isShownToMember
            ? 'Reason (the member will read this)'
            : 'Note for the audit log'
        }
        rules={{ required: 'Say why, in a few words.' }}
        characterLimit={1000}
        multiline
      />
      <SubmitButton
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        submission={submission}
      />
    </Sheet>
  );
}
