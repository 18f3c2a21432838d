import { MAX_EVENT_BODY_LENGTH } from '@poppet/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LocalPhoto } from '../../../services/deviceServices';
import { draftChanged, selectDraft } from '../../../state/composer/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { AppTextInput } from '../../common/forms/AppTextInput';
import { LengthNotice } from '../notices/LengthNotice';
import { PhotoImage } from './PhotoImage';
import { ThumbnailStrip } from './ThumbnailStrip';

const PHOTO_HEIGHT_RATIO = 0.42;

interface PhotoPreviewProps {
  conversationId: string;
  photos: LocalPhoto[];
  isBusy: boolean;
  /** Absent when no more photos fit. */
  onAdd?: () => void;
  onRemove: (photo: LocalPhoto) => void;
  onSend: () => void;
  onCancel: () => void;
}

/** The caption is the chat's draft, so that closing the sheet loses no text. */
export function PhotoPreview(props: PhotoPreviewProps) {
  const { conversationId, photos, isBusy, onAdd, onRemove, onSend, onCancel } = props;
  const dispatch = useAppDispatch();
  const caption = useAppSelector(state => selectDraft(state, conversationId));
  const height = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[selectedIndex];
  const captionLength = caption.trim().length;
  if (!photo) return null;

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { height }]}>
        <PhotoImage
          key={photo.uri}
          uri={photo.uri}
          contentFit="contain"
          accessibilityLabel="Photo to send"
        />
        <View style={styles.photoButtons}>
          <IconButton icon={X} variant="overlay" accessibilityLabel="Cancel" onPress={onCancel} />
          {photos.length > 1 && (
            <IconButton
              icon={Trash}
              variant="overlay"
              accessibilityLabel="Remove this photo"
              onPress={() => onRemove(photo)}
            />
          )}
        </View>
      </View>
      <ThumbnailStrip
        uris={photos.map(({ uri }) => uri)}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      >
        {onAdd && (
          <IconButton
            icon={Plus}
            variant="filled"
            accessibilityLabel="Add more photos"
            isDisabled={isBusy}
            onPress={onAdd}
          />
        )}
      </ThumbnailStrip>
      <LengthNotice length={captionLength} />
      <View style={styles.captionRow}>
        <AppTextInput
          accessibilityLabel="Caption"
          placeholder="Add a caption…"
          multiline
          value={caption}
          onChangeText={text => dispatch(draftChanged({ conversationId, text }))}
          style={styles.caption}
        />
        <IconButton
          icon={ArrowUp}
          variant="accent"
          accessibilityLabel={photos.length === 1 ? 'Send photo' : `Send ${photos.length} photos`}
          isDisabled={isBusy || captionLength > MAX_EVENT_BODY_LENGTH}
          onPress={onSend}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.md },
  // The frame shrinks when the keyboard opens.
  frame: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.screenBackground,
  },
  photoButtons: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  caption: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 2 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inputBackground,
  },
  sendButton: { padding: 0 },
});
