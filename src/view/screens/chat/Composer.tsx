import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native';
import {
  Chip,
  createStylesHook,
  FONTS,
  IconButton,
  MIN_TARGET_SIZE,
  Row,
  SPACING,
  Text,
  TYPOGRAPHY,
  useColors,
  useIsLargeText,
} from '../../../design-system';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import {
  messageDraftChanged,
  messageQueued,
} from '../../../shared/redux/outboxSlice';
import { countCharacters, formatCount } from '../../../shared/utils/text';
import { usePhotoSource } from '../../elements/usePhotoSource';

/** The server's limit. It closes the socket on a far longer frame, so the app checks first. */
const MAX_MESSAGE_LENGTH = 2000;
const MAX_PHOTO_COUNT = 5;

interface ComposerProps {
  threadId: string;
  onMakeOffer?(): void;
}

export function Composer({
  threadId,
  onMakeOffer,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.outbox.drafts[threadId] ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_MESSAGE_LENGTH;

  const photoSource = usePhotoSource({
    maxCount: MAX_PHOTO_COUNT,
    onPhotosSaved: fileNames =>
      fileNames.forEach(photoFileName =>
        dispatch(messageQueued({ threadId, photoFileName })),
      ),
  });

  function changeText(newText: string): void {
    dispatch(messageDraftChanged({ threadId, text: newText }));
  }

  function sendText(): void {
    dispatch(messageQueued({ threadId, text: text.trim() }));
    changeText('');
  }

  return (
    <>
      {onMakeOffer && (
        <Row style={styles.suggestions}>
          <Chip
            label="Make an offer"
            icon={Tag}
            variant="tinted"
            onPress={onMakeOffer}
          />
        </Row>
      )}
      {excessCount > 0 && (
        <Text role="alert" variant="caption" color="danger">
          The limit is {formatCount(MAX_MESSAGE_LENGTH, 'character')}. Remove{' '}
          {formatCount(excessCount, 'character')} to send this.
        </Text>
      )}
      <Row align="flex-end" gap="sm">
        <IconButton
          icon={ImageIcon}
          accessibilityLabel="Add photos"
          onPress={photoSource.open}
        />
        <TextInput
          aria-label="Message"
          placeholder={isLargeText ? 'Message' : 'Write a message'}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.link}
          maxFontSizeMultiplier={2}
          multiline
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send"
          variant="primary"
          isDisabled={characterCount === 0 || excessCount > 0}
          onPress={sendText}
        />
      </Row>
      {photoSource.sheet}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  suggestions: { marginVertical: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  focused: { borderColor: colors.link },
}));
