import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ChoiceRow, Field, SPACING } from '../../../design-system';
import type { ClaimReason } from '../../../shared/api/generatedApi';
import { CLAIM_REASON_LABELS } from '../../../shared/utils/orderLabels';

const DESCRIPTIONS: Record<ClaimReason, string> = {
  not_arrived: "The parcel hasn't reached you",
  not_as_described: "It's the wrong size, brand or condition",
  damaged: 'It arrived torn, stained or broken',
};

interface ClaimReasonFieldProps {
  reasons: ClaimReason[];
  value: ClaimReason;
  error: string | undefined;
  onChange(reason: ClaimReason): void;
}

export function ClaimReasonField({
  reasons,
  value,
  error,
  onChange,
}: ClaimReasonFieldProps): ReactElement {
  return (
    <Field
      label="What went wrong?"
      error={error}
      hint={
        reasons.includes('not_arrived')
          ? undefined
          : 'Still waiting? You can report a missing parcel 7 days after it was sent.'
      }
    >
      <Card role="radiogroup" style={styles.card}>
        {reasons.map(reason => (
          <ChoiceRow
            key={reason}
            role="radio"
            label={CLAIM_REASON_LABELS[reason]}
            description={DESCRIPTIONS[reason]}
            isChecked={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, gap: 0 },
});
