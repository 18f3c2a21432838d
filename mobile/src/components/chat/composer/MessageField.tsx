import { MAX_EVENT_BODY_LENGTH } from '@poppet/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Smile from 'lucide-react-native/icons/smile';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { AppTextInput } from '../../common/forms/AppTextInput';
import type { InputPanel } from '../useInputPanel';
import type { TextSelection } from './textEditing';

/** A fraction of the window's height. A taller field would hide the timeline on a small phone. */
const MAX_HEIGHT_RATIO = 0.14;
/** The focus is delayed, because a closing sheet calls `Keyboard.dismiss`. */
const FOCUS_DELAY_MS = 150;

export interface MessageFieldProps {
  text: string;
  inputPanel: InputPanel;
  /** True while `text` is an edit of a sent message. */
  isEditing?: boolean;
  /** The field takes the focus whenever this changes to a string. */
  focusKey?: string | null;
  onChangeText: (text: string) => void;
  onChangeSelection: (selection: TextSelection) => void;
  onSendText: () => void;
  onChoosePhoto?: () => void;
}

export function MessageField({
  text,
  inputPanel,
  isEditing = false,
  focusKey,
  onChangeText,
  onChangeSelection,
  onSendText,
  onChoosePhoto,
}: MessageFieldProps) {
  const input = useRef<TextInput>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { length } = text.trim();

  const previousFocusKey = useRef(focusKey);
  useEffect(() => {
    const isNewKey = focusKey && focusKey !== previousFocusKey.current;
    previousFocusKey.current = focusKey;
    if (!isNewKey) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusKey]);

  return (
    <View style={styles.pill}>
      <AppTextInput
        ref={input}
        accessibilityLabel="Message"
        placeholder="Message…"
        multiline
        value={text}
        onChangeText={onChangeText}
        onSelectionChange={event => onChangeSelection(event.nativeEvent.selection)}
        onFocus={() => inputPanel.show('keyboard')}
        style={[styles.input, { maxHeight }]}
      />
      {inputPanel.type === 'emoji' ? (
        <IconButton
          icon={KeyboardIcon}
          accessibilityLabel="Show keyboard"
          onPress={() => input.current?.focus()}
        />
      ) : (
        <IconButton
          icon={Smile}
          accessibilityLabel="Show emojis"
          onPress={() => inputPanel.show('emoji')}
        />
      )}
      {length === 0 && !isEditing && onChoosePhoto && (
        <IconButton icon={ImageIcon} accessibilityLabel="Add a photo" onPress={onChoosePhoto} />
      )}
      {length > 0 && (
        <IconButton
          icon={isEditing ? Check : ArrowUp}
          variant="accent"
          accessibilityLabel={isEditing ? 'Save edit' : 'Send'}
          isDisabled={length > MAX_EVENT_BODY_LENGTH}
          onPress={onSendText}
          style={styles.sendButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inputBackground,
  },
  input: {
    flex: 1,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
  },
  sendButton: { padding: spacing.xs },
});
