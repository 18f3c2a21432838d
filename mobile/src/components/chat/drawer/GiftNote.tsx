import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { GiftNoteSheet } from '../GiftNoteSheet';
import type { GiftNoteDraft } from './useGiftNote';

export function AddNoteButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable accessibilityLabel="Add a note" onPress={onPress} style={styles.addButton}>
      <PenLine size={16} color={colors.accentText} />
      <AppText variant="tileLabel" color="accentText">
        Note
      </AppText>
    </Touchable>
  );
}

/** The note that the next gift will carry, and the sheet that edits it. */
export function GiftNote({ draft }: { draft: GiftNoteDraft }) {
  const { text, body, isEditing, setIsEditing, setText } = draft;

  return (
    <>
      {body !== null && (
        <View style={styles.bar}>
          <Touchable
            accessibilityLabel={`Edit the note: ${body}`}
            onPress={() => setIsEditing(true)}
            style={styles.barText}
          >
            <AppText variant="caption" color="accentText">
              Goes with the gift that you tap
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              “{body}”
            </AppText>
          </Touchable>
          <IconButton icon={X} accessibilityLabel="Discard the note" onPress={() => setText('')} />
        </View>
      )}
      <GiftNoteSheet
        isOpen={isEditing}
        label="Note for your next gift"
        submitLabel="Choose a gift"
        initialText={text}
        onChangeText={setText}
        onSubmit={() => setIsEditing(false)}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.bubble,
    backgroundColor: colors.accentBackground,
  },
  barText: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
