import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';
import {
  Column,
  createStylesHook,
  FONTS,
  IconButton,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  SPACING,
  Text,
  TYPOGRAPHY,
  useColors,
} from '../../../../design-system';
import { getErrorMessage } from '../../../../shared/api/apiError';
import { useSendShowMessageMutation } from '../../../../shared/api/generatedApi';

export function ChatComposer({ showId }: { showId: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const [sendMessage, { error, isLoading }] = useSendShowMessageMutation();
  const hasText = text.trim() !== '';

  async function submitMessage(): Promise<void> {
    if (!hasText || isLoading) {
      return;
    }

    const { data } = await sendMessage({ id: showId, body: { text } });

    if (data) {
      // Keeps whatever was typed while the request was in flight.
      setText(currentText => currentText.replace(text, ''));
    }
  }

  return (
    <Column gap="xs">
      {error !== undefined && (
        <Text role="alert" variant="caption" color="accent">
          {getErrorMessage(error)}
        </Text>
      )}
      <Row gap="sm">
        <TextInput
          aria-label="Say something"
          placeholder="Say something"
          placeholderTextColor={colors.onHeroSecondary}
          keyboardAppearance="dark"
          returnKeyType="send"
          submitBehavior="submit"
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitMessage}
          style={styles.input}
        />
        {hasText && (
          <IconButton
            icon={ArrowUp}
            variant="photo"
            accessibilityLabel="Send"
            isDisabled={isLoading}
            onPress={submitMessage}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.heroFill,
    color: colors.onHero,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
