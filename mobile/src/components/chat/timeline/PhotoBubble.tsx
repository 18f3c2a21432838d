import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { colors, SECOND_TAP_TIMEOUT_MS } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { getGridLayout, GRID_SIDE } from '../photos/getGridLayout';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotoMessage } from '../photos/PhotoMessage';
import { UploadProgress } from '../photos/UploadProgress';
import { usePhotoUris } from '../photos/usePhotoUris';
import type { EventViewProps } from './eventViewProps';
import { getCornerStyle } from './getCornerStyle';
import { PlaceholderBubble } from './PlaceholderBubble';
import { TextBubble } from './TextBubble';

/** Returns a function that delays `onSingleTap` until no second tap can follow. */
function useTapRecognizer({ event, handlers: { onDoubleTap } }: EventViewProps) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return (onSingleTap: () => void) => {
    if (!onDoubleTap) return onSingleTap();
    if (timer.current !== undefined) {
      clearTimeout(timer.current);
      timer.current = undefined;
      return onDoubleTap(event);
    }
    timer.current = setTimeout(() => {
      timer.current = undefined;
      onSingleTap();
    }, SECOND_TAP_TIMEOUT_MS);
  };
}

function PhotoGrid(props: EventViewProps) {
  const { event, chat, handlers } = props;
  const navigation = useAppNavigation();
  const uris = usePhotoUris(event);
  const [isRevealed, setIsRevealed] = useState(false);
  const recognizeTap = useTapRecognizer(props);
  if (uris.length === 0) return <PlaceholderBubble text="This photo isn't available" />;

  const isOwn = event.senderId === chat.userId;
  const isAlbum = uris.length > 1;
  const { status } = event.delivery;
  const { cells, ...size } = getGridLayout(uris.length, event.photoAspectRatio);
  const frameStyle = [styles.frame, getCornerStyle(props), size];
  const openMenu = () => handlers.onOpenMenu?.(event);

  if (chat.isMatch && !isOwn && !isRevealed) {
    const subject = isAlbum ? `${uris.length} photos` : 'Photo';
    return (
      <Touchable
        accessibilityLabel={isAlbum ? 'Show covered photos' : 'Show covered photo'}
        onPress={() => setIsRevealed(true)}
        onLongPress={openMenu}
        style={[frameStyle, styles.cover]}
      >
        <PhotoMessage icon={EyeOff} text={`${subject} from a new match\nTap to show`} />
      </Touchable>
    );
  }

  const senderName = isOwn ? 'you' : chat.partner.displayName;
  const hiddenCount = uris.length - cells.length;
  return (
    <View style={frameStyle}>
      {uris.slice(0, cells.length).map((uri, index) => (
        <View key={index} style={[styles.cell, cells[index]]}>
          <PhotoImage
            uri={uri}
            contentFit="cover"
            accessibilityLabel={`Photo${isAlbum ? ` ${index + 1} of ${uris.length}` : ''} from ${senderName}`}
            onPress={() =>
              status === 'failed'
                ? handlers.onRetry?.(event)
                : recognizeTap(() => navigation.navigate('PhotoViewer', { event, index }))
            }
            onLongPress={openMenu}
          >
            {hiddenCount > 0 && index === cells.length - 1 && (
              <View style={styles.hiddenCount}>
                <AppText variant="title">+{hiddenCount}</AppText>
              </View>
            )}
          </PhotoImage>
        </View>
      ))}
      {status === 'queued' && <UploadProgress clientId={event.clientId} />}
    </View>
  );
}

/** The photos of an event, and under them its caption. */
export function PhotoBubble(props: EventViewProps) {
  const { event, chat } = props;
  if (event.body === null) return <PhotoGrid {...props} />;

  return (
    <View style={[styles.column, event.senderId === chat.userId && styles.ownColumn]}>
      <PhotoGrid {...props} isRunEnd={false} />
      <TextBubble {...props} isRunStart={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  cover: { backgroundColor: colors.cardBackground },
  cell: { position: 'absolute', backgroundColor: colors.cardBackground },
  hiddenCount: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlayBackground,
  },
  column: { maxWidth: GRID_SIDE, alignItems: 'flex-start', gap: 2 },
  ownColumn: { alignItems: 'flex-end' },
});
