import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Text,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import { useSubmit } from '../../../hooks/useSubmit';
import { SubmitButton } from '../../elements/form/SubmitButton';
import { ScrollScreen } from '../../elements/Screen';
import { BalanceCard } from './BalanceCard';
import { useBankOnboarding } from './useBankOnboarding';
import type { WalletSummary } from './useWalletSummary';

const DONE_TILE = <IconTile icon={Check} tone="success" />;

/** The steps before a first withdrawal. The button leads to the next unfinished one. */
export function WithdrawalSetup({
  summary,
}: {
  summary: WalletSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { email, emailVerified } = useAccount();
  const runOnboarding = useBankOnboarding();
  const onboarding = useSubmit(useForm(), () => runOnboarding({}));
  const { bankLast4 } = summary;

  return (
    <ScrollScreen
      title="Withdraw"
      footer={
        emailVerified ? (
          <SubmitButton label="Add bank account" submission={onboarding} />
        ) : (
          <Button
            label="Verify email"
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )
      }
    >
      <BalanceCard wallet={summary} />
      <ListGroup title="Before you withdraw">
        <ListRow
          leading={emailVerified ? DONE_TILE : <IconTile icon={Mail} />}
          title={emailVerified ? 'Email verified' : 'Verify your email'}
          subtitle={emailVerified ? email : `We'll send a code to ${email}`}
        />
        <ListRow
          leading={bankLast4 ? DONE_TILE : <IconTile icon={Landmark} />}
          title={bankLast4 ? 'Bank account added' : 'Add your bank account'}
          subtitle={
            bankLast4
              ? `Ending ${bankLast4}`
              : "On our payment provider's secure page"
          }
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        You only do this once. It makes sure that your money goes to you.
      </Text>
    </ScrollScreen>
  );
}
