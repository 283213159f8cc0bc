import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import {
  Button,
  createStylesHook,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
} from '../../../design-system';

export function PublishedNotice(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Row role="status" gap="sm" style={styles.notice}>
      <Icon icon={CircleCheck} color="success" />
      <Text variant="label" color="success" style={styles.text}>
        It's on the rail
      </Text>
      <Button
        label="List another"
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('Sell', { draftId: nanoid() }),
          )
        }
      />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successTint,
  },
  text: { flexGrow: 1 },
}));
