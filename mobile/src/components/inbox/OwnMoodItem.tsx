import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppSelector } from '../../state/hooks';
import { selectOwnMood } from '../../state/user/userSelectors';
import { IconBadge } from '../common/indicators/IconBadge';
import { Sheet } from '../common/sheets/Sheet';
import { ClipExportSheet } from '../share/ClipExportSheet';
import { useClipExport } from '../share/useClipExport';
import { MoodPicker } from './MoodPicker';
import { MoodStripItem } from './MoodStripItem';

export function OwnMoodItem() {
  const avatar = useOwnAvatar();
  const moodId = useAppSelector(selectOwnMood);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const clipExport = useClipExport();
  const closePicker = () => setIsPickerOpen(false);

  return (
    <>
      <MoodStripItem
        label="Your mood"
        avatar={avatar}
        moodId={moodId}
        onPress={() => setIsPickerOpen(true)}
      >
        {moodId === null && <IconBadge icon={Plus} style={styles.addBadge} />}
      </MoodStripItem>
      <Sheet
        isOpen={isPickerOpen}
        onClose={closePicker}
        accessibilityLabel="Your mood"
        isScrollable={false}
      >
        <MoodPicker onExport={clipExport.start} onClose={closePicker} />
      </Sheet>
      <ClipExportSheet {...clipExport} />
    </>
  );
}

const styles = StyleSheet.create({
  addBadge: { top: 42, right: 4 },
});
