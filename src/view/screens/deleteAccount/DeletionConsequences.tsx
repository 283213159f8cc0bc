import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptPoundSterling from 'lucide-react-native/icons/receipt-pound-sterling';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import {
  Button,
  HeroCard,
  ListGroup,
  ListRow,
  SPACING,
  Text,
} from '../../../design-system';
import type { DeletionPreview } from '../../../shared/api/generatedApi';
import { formatPrice } from '../../../shared/utils/price';

interface DeletionConsequencesProps {
  preview: DeletionPreview;
}

function BalanceCard({ preview }: DeletionConsequencesProps): ReactElement {
  const { navigate } = useNavigation();

  return (
    <HeroCard>
      <Text role="heading" variant="heading" color="onHero">
        You have {formatPrice(preview.availableMinor)} in your wallet
      </Text>
      <Text variant="detail" color="onHeroSecondary">
        {preview.payoutReady
          ? "Withdraw it now, or we'll pay it to your bank when you delete your account."
          : "Add a bank account and withdraw it first. Otherwise we'll record it as owed to you, and email you how to claim it."}
      </Text>
      <Button
        label="Withdraw first"
        variant="accent"
        style={{ marginTop: SPACING.sm }}
        onPress={() => navigate('Withdraw')}
      />
    </HeroCard>
  );
}

export function DeletionConsequences({
  preview,
}: DeletionConsequencesProps): ReactElement {
  return (
    <>
      {preview.availableMinor > 0 && <BalanceCard preview={preview} />}
      <ListGroup title="What happens">
        <ListRow
          icon={Shirt}
          title="Your account closes"
          subtitle="Your listings come down, and you're signed out everywhere."
        />
        <ListRow
          icon={Eraser}
          title="Your details are erased"
          subtitle="Profile, addresses, cards and photos, within 30 days."
        />
        <ListRow
          icon={MessageCircle}
          title="Chats and reviews lose your name"
          subtitle={'Others see "Deleted member" instead.'}
        />
        <ListRow
          icon={ReceiptPoundSterling}
          title="Payment records stay"
          subtitle="Amounts and dates, without your name or address."
        />
      </ListGroup>
    </>
  );
}
