import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../design-system';
import type { Withdrawal } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';
import { ScrollScreen } from '../../elements/Screen';

interface WithdrawalResultProps {
  withdrawal: Withdrawal;
  bankLast4: string;
  onRetry(): void;
}

export function WithdrawalResult({
  withdrawal: { amountMinor, status },
  bankLast4,
  onRetry,
}: WithdrawalResultProps): ReactElement {
  const navigation = useNavigation();
  const amount = formatPrice(amountMinor);

  if (status === 'failed') {
    return (
      <ScrollScreen
        title="Withdraw"
        footer={<Button label="Try again" onPress={onRetry} />}
      >
        <EmptyState
          icon={CircleAlert}
          title="Your bank didn't accept it"
          message={`${amount} is back in your wallet. Check your bank details and try again.`}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title="Withdraw"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={Check}
        title={`${amount} is on its way`}
        message={`It's going to your account ending ${bankLast4}. We'll tell you when it arrives.`}
      />
    </ScrollScreen>
  );
}
