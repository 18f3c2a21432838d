import { MAX_EVENT_BODY_LENGTH } from '@poppet/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Smile from 'lucide-react-native/icons/smile';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { AppTextInput } from '../../common/forms/AppTextInput';
import type { InputPanel } from '../useInputPanel';
import type { TextSelection } from './textEditing';

/** A fraction of the window's height. A taller field would hide the timeline on a small phone. */
const MAX_HEIGHT_RATIO = 0.14;

export interface MessageFieldProps {
  text: string;
  inputPanel: InputPanel;
  onChangeText: (text: string) => void;
  onChangeSelection: (selection: TextSelection) => void;
  onSendText: () => void;
  onChoosePhoto?: () => void;
}

export function MessageField({
  text,
  inputPanel,
  onChangeText,
  onChangeSelection,
  onSendText,
  onChoosePhoto,
}: MessageFieldProps) {
  const input = useRef<TextInput>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { length } = text.trim();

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
      {length === 0 && onChoosePhoto && (
        <IconButton icon={ImageIcon} accessibilityLabel="Add a photo" onPress={onChoosePhoto} />
      )}
      {length > 0 && (
        <IconButton
          icon={ArrowUp}
          variant="accent"
          accessibilityLabel="Send"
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
