import { useNavigation } from '@react-navigation/native';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, EmptyState, Text, TYPOGRAPHY } from '../../../design-system';
import type { Withdrawal } from '../../../shared/api/generatedApi';
import {
  formatPrice,
  formatPriceInput,
  parsePrice,
} from '../../../shared/utils/price';
import { FormPasswordField } from '../../elements/form/FormPasswordField';
import { FormTextField } from '../../elements/form/FormTextField';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { BankAccountRow } from './BankAccountRow';
import type { WalletSummary } from './useWalletSummary';
import { useWithdrawalForm } from './useWithdrawalForm';

interface WithdrawalFormProps {
  summary: WalletSummary;
  onWithdrawn(withdrawal: Withdrawal): void;
}

function EmptyBalance({
  pendingMinor,
}: {
  pendingMinor: number;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollScreen title="Withdraw">
      <EmptyState
        icon={WalletIcon}
        title="Nothing to withdraw yet"
        message={
          pendingMinor > 0
            ? `${formatPrice(pendingMinor)} is pending. It's yours when your buyer confirms, or 2 days after delivery.`
            : 'Money from a sale is yours to withdraw once the order is complete.'
        }
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}

export function WithdrawalForm({
  summary: { availableMinor, pendingMinor, bankLast4 },
  onWithdrawn,
}: WithdrawalFormProps): ReactElement {
  const { form, submission } = useWithdrawalForm(availableMinor, onWithdrawn);
  const { amountMinor } = parsePrice(
    useWatch({ control: form.control, name: 'amountMinor' }),
  );
  const label = amountMinor
    ? `Withdraw ${formatPrice(amountMinor)}`
    : 'Withdraw';
  const hasSubmitted = form.formState.isSubmitted || submission.isSubmitting;

  // A request whose response was lost can empty the wallet, and the form must stay to retry it.
  if (availableMinor === 0 && !hasSubmitted) {
    return <EmptyBalance pendingMinor={pendingMinor} />;
  }

  function selectWholeBalance(): void {
    form.setValue('amountMinor', formatPriceInput(availableMinor), {
      shouldValidate: true,
    });
  }

  return (
    <ScrollScreen
      title="Withdraw"
      footer={
        <SubmitButton
          label={label}
          offlineLabel="Reconnect to withdraw"
          submission={submission}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="amountMinor"
        rules={{ validate: text => parsePrice(text).error }}
        label="Amount"
        note={`${formatPrice(availableMinor)} available`}
        hint="Withdrawals are free."
        inputMode="decimal"
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
        style={styles.amount}
        leading={
          <Text variant="display" color="textTertiary">
            £
          </Text>
        }
        trailing={
          <Chip
            label="All"
            accessibilityLabel="Withdraw all"
            variant="tinted"
            onPress={selectWholeBalance}
          />
        }
      />
      <BankAccountRow bankLast4={bankLast4} />
      <FormPasswordField
        control={form.control}
        name="password"
        hint="So we know that it's you."
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  amount: {
    minHeight: 76,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
  },
});
