import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';

export function JumpButton({
  hasNewEvent,
  onPress,
}: {
  hasNewEvent: boolean;
  onPress: () => void;
}) {
  return hasNewEvent ? (
    <Button
      label="New messages"
      accessibilityLabel="Jump to new messages"
      icon={ArrowDown}
      variant="light"
      size="compact"
      onPress={onPress}
      style={styles.floating}
    />
  ) : (
    <IconButton
      icon={ArrowDown}
      variant="filled"
      accessibilityLabel="Jump to newest"
      onPress={onPress}
      style={[styles.floating, styles.ring]}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
  ring: { borderRadius: radii.full, backgroundColor: colors.raisedBackground },
});
