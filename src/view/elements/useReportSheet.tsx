import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Notice,
  OptionList,
  Sheet,
  type SheetState,
  showToast,
  Text,
  useSheet,
} from '../../design-system';
import { useSubmit } from '../../hooks/useSubmit';
import {
  type ReportReason,
  type ReportTargetType,
  useCreateReportMutation,
} from '../../shared/api/generatedApi';
import {
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
} from '../../shared/utils/reportLabels';
import { FormTextField } from './form/FormTextField';
import { SubmitButton } from './form/SubmitButton';

interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

interface ReportValues {
  reason: ReportReason;
  details: string;
}

const MESSAGE_REASONS: ReportReason[] = [
  'scam',
  'harassment',
  'inappropriate',
  'spam',
  'other',
];

const REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  item: [
    'counterfeit',
    'prohibited_item',
    'misleading',
    'scam',
    'inappropriate',
    'other',
  ],
  user: ['scam', 'harassment', 'inappropriate', 'spam', 'underage', 'other'],
  review: ['misleading', 'harassment', 'inappropriate', 'spam', 'other'],
  message: MESSAGE_REASONS,
  show: [
    'inappropriate',
    'harassment',
    'counterfeit',
    'scam',
    'underage',
    'other',
  ],
  show_message: MESSAGE_REASONS,
};

/** Render `sheet` once, and call `open` with what the user wants to report. */
export function useReportSheet(): {
  open(target: ReportTarget): void;
  sheet: ReactElement | null;
} {
  const sheet = useSheet();
  const [target, setTarget] = useState<ReportTarget>();

  return {
    open(nextTarget) {
      setTarget(nextTarget);
      sheet.open();
    },
    sheet: target ? (
      // The key keeps a draft while the sheet is closed, until the target changes.
      <ReportSheet
        {...sheet}
        key={`${target.type}:${target.id}`}
        target={target}
      />
    ) : null,
  };
}

function ReportSheet({
  target,
  ...sheet
}: SheetState & { target: ReportTarget }): ReactElement {
  const [createReport] = useCreateReportMutation();
  const form = useForm<ReportValues>({ defaultValues: { details: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: 'Choose a reason.' },
  });
  const submission = useSubmit(form, async values => {
    await createReport({
      reportBody: { targetType: target.type, targetId: target.id, ...values },
    }).unwrap();
    sheet.onClose();
    showToast("Thanks. We'll look into it and tell you what we decide.");
  });

  return (
    <Sheet {...sheet} title={`Report this ${REPORT_TARGET_NOUNS[target.type]}`}>
      <Text color="textSecondary">
        {target.type === 'message'
          ? "A moderator will see this message and the few before it. We won't say who reported it."
          : "What's wrong? We won't say who reported it."}
      </Text>
      <OptionList
        role="radio"
        options={REASONS_BY_TARGET[target.type].map(value => ({
          value,
          label: REPORT_REASON_LABELS[value],
        }))}
        selectedValues={[field.value]}
        onToggle={field.onChange}
      />
      {fieldState.error?.message !== undefined && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
      <FormTextField
        control={form.control}
        name="details"
        label={field.value === 'other' ? 'Details' : 'Details (optional)'}
        characterLimit={1000}
        multiline
      />
      <SubmitButton label="Send report" submission={submission} />
    </Sheet>
  );
}
