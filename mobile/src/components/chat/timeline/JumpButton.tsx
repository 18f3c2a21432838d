import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { IconButton } from '../../common/controls/IconButton';

/** A phone's list jumps past a tall new event, and scrolls back to it within this time. */
const AUTOSCROLL_DURATION_MS = 350;

export function JumpButton({
  hasNewEvent,
  onPress,
}: {
  hasNewEvent: boolean;
  onPress: () => void;
}) {
  return (
    <Animated.View entering={FadeIn.delay(AUTOSCROLL_DURATION_MS)} style={styles.floating}>
      {hasNewEvent ? (
        <Button
          label="New messages"
          accessibilityLabel="Jump to new messages"
          icon={ArrowDown}
          variant="light"
          size="compact"
          onPress={onPress}
        />
      ) : (
        <IconButton
          icon={ArrowDown}
          variant="filled"
          accessibilityLabel="Jump to newest"
          onPress={onPress}
          style={styles.ring}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
  ring: { borderRadius: radii.full, backgroundColor: colors.raisedBackground },
});
