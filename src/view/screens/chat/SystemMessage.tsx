import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  Text,
  Touchable,
} from '../../../design-system';
import type { Message } from '../../../shared/api/generatedApi';

/** Centred and marked with a shield, unlike anything that a user can send. */
export function SystemMessage({
  message: { text, orderId },
}: {
  message: Message;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const label = `Rehang: ${text}`;
  const content = (
    <>
      <Icon icon={ShieldCheck} size={16} color="link" />
      <Text variant="caption" weight="medium" color="link">
        {text}
      </Text>
    </>
  );

  return orderId ? (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
      style={[styles.notice, styles.pressable]}
    >
      {content}
      <Icon icon={ChevronRight} size={16} color="link" />
    </Touchable>
  ) : (
    <View accessible role="note" aria-label={label} style={styles.notice}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  pressable: { minHeight: MIN_TARGET_SIZE },
}));
