import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/session/sessionSlice';
import { colors } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { PhotoMessage } from './PhotoMessage';

type Load = { status: 'loading' | 'error' } | { status: 'ready'; aspectRatio: number };

interface PhotoImageProps {
  uri: string;
  accessibilityLabel: string;
  contentFit: 'cover' | 'contain';
  /** For a thumbnail that has no room for the text of an error. */
  isCompact?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Fills its parent. A photo that failed loads again on a tap, and when the connection returns. */
export function PhotoImage(props: PhotoImageProps) {
  const { uri, accessibilityLabel, contentFit, isCompact, onPress, onLongPress, children } = props;
  const [load, setLoad] = useState<Load>({ status: 'loading' });
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const isOnline = useAppSelector(selectIsOnline);
  const retryKey = `${isOnline} ${uri}`;
  const [lastRetryKey, setLastRetryKey] = useState(retryKey);
  if (lastRetryKey !== retryKey) {
    setLastRetryKey(retryKey);
    if (load.status === 'error') setLoad({ status: 'loading' });
  }

  if (load.status === 'error') {
    return (
      <Touchable
        accessibilityLabel="Couldn't load this photo. Try again"
        onPress={() => setLoad({ status: 'loading' })}
        onLongPress={onLongPress}
        style={styles.fill}
      >
        <PhotoMessage icon={RotateCw} text={isCompact ? null : "Couldn't load\nTap to retry"} />
      </Touchable>
    );
  }

  const backdropStyle =
    load.status === 'ready' && contentFit === 'contain'
      ? {
          width: Math.min(frame.width, frame.height * load.aspectRatio),
          aspectRatio: load.aspectRatio,
        }
      : StyleSheet.absoluteFill;
  const content = (
    <View
      onLayout={contentFit === 'contain' ? event => setFrame(event.nativeEvent.layout) : undefined}
      style={styles.content}
    >
      {load.status === 'loading' ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <View style={[styles.backdrop, backdropStyle]} />
      )}
      <Image
        source={{ uri }}
        contentFit={contentFit}
        onLoad={({ source }) =>
          setLoad({ status: 'ready', aspectRatio: source.width / source.height })
        }
        onError={() => setLoad({ status: 'error' })}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.fill}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.fill}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // The background of transparent pixels. It is scaled down, so that no edge shows around the
  // photo.
  backdrop: { backgroundColor: colors.textPrimary, transform: [{ scale: 0.994 }] },
});
