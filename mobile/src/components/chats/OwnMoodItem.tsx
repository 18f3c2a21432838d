import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppSelector } from '../../state/hooks';
import { selectOwnMood } from '../../state/user/userSelectors';
import { colors, radii } from '../../theme/tokens';
import { Sheet } from '../common/Sheet';
import { MoodPicker } from './MoodPicker';
import { MoodStripItem } from './MoodStripItem';

export function OwnMoodItem() {
  const avatar = useOwnAvatar();
  const moodId = useAppSelector(selectOwnMood);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  return (
    <>
      <MoodStripItem
        label="Your mood"
        avatar={avatar}
        moodId={moodId}
        onPress={() => setIsPickerOpen(true)}
      >
        {moodId === null && (
          <View style={styles.addBadge}>
            <Plus size={14} strokeWidth={3} color={colors.textPrimary} />
          </View>
        )}
      </MoodStripItem>
      <Sheet
        isOpen={isPickerOpen}
        onClose={closePicker}
        accessibilityLabel="Your mood"
        isScrollable={false}
      >
        <MoodPicker onClose={closePicker} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  addBadge: {
    position: 'absolute',
    top: 42,
    right: 4,
    width: 27,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.screenBackground,
    backgroundColor: colors.accentFill,
  },
});
