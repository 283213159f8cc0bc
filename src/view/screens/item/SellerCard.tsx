import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  Column,
  createStylesHook,
  Row,
  SPACING,
  Touchable,
} from '../../../design-system';
import { useOpenChat } from '../../../hooks/useOpenChat';
import type { ItemDetail } from '../../../shared/api/generatedApi';
import { BadgeChips } from '../../elements/BadgeChips';
import { RatingSummary } from '../../elements/RatingSummary';
import { Username } from '../../elements/Username';

export function SellerCard({ item }: { item: ItemDetail }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openItemChat, isOpening } = useOpenChat();
  const { seller } = item;

  return (
    <Column gap="xs" style={styles.section}>
      <Row gap="sm" isWrapping>
        <Touchable
          role="link"
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Profile', { userId: seller.id }),
            )
          }
          style={styles.link}
        >
          <Avatar name={seller.username} imageUrl={seller.avatarUrl} />
          <Column isFlexible>
            <Username user={seller} />
            <RatingSummary user={seller} />
          </Column>
        </Touchable>
        {item.availableActions.includes('message') && (
          <Button
            label="Message"
            variant="secondary"
            size="small"
            isLoading={isOpening}
            onPress={() => openItemChat(item.id)}
          />
        )}
      </Row>
      <BadgeChips badges={seller.badges} />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  section: {
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  // With large text, the minimum width wraps the button onto the next line.
  link: {
    flex: 1,
    minWidth: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
}));
