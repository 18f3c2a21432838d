import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../../theme/tokens';
import type { EventViewProps } from './eventViewProps';

/** Rounds a bubble, except for the corners that touch its neighbors in a run. */
export function getCornerStyle({
  event,
  chat,
  isRunStart,
  isRunEnd,
}: EventViewProps): StyleProp<ViewStyle> {
  return event.senderId === chat.userId
    ? [styles.rounded, !isRunStart && styles.topRight, !isRunEnd && styles.bottomRight]
    : [styles.rounded, !isRunStart && styles.topLeft, !isRunEnd && styles.bottomLeft];
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.bubble },
  topLeft: { borderTopLeftRadius: radii.small },
  topRight: { borderTopRightRadius: radii.small },
  bottomLeft: { borderBottomLeftRadius: radii.small },
  bottomRight: { borderBottomRightRadius: radii.small },
});
