import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LocalPhoto } from '../../../services/deviceServices';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { PhotoImage } from './PhotoImage';

const MAX_HEIGHT_RATIO = 0.52;

interface PhotoPreviewProps {
  photo: LocalPhoto;
  onSend: () => void;
  onCancel: () => void;
}

export function PhotoPreview({ photo, onSend, onCancel }: PhotoPreviewProps) {
  const windowSize = useWindowDimensions();
  const fullHeight = ((windowSize.width - 2 * spacing.lg) * photo.height) / photo.width;
  const height = Math.min(fullHeight, windowSize.height * MAX_HEIGHT_RATIO);

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label="Photo to send" style={[styles.frame, { height }]}>
        <PhotoImage uri={photo.uri} contentFit="contain" />
      </View>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label="Send photo" onPress={onSend} style={styles.sendButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  frame: { borderRadius: radii.tile, overflow: 'hidden', backgroundColor: colors.screenBackground },
  buttons: { flexDirection: 'row', gap: spacing.md },
  sendButton: { flex: 1 },
});
