import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsOnline } from '../../../state/session/sessionSlice';
import { colors } from '../../../theme/tokens';
import { PhotoMessage } from './PhotoMessage';

interface PhotoImageProps {
  uri: string;
  contentFit: ImageContentFit;
}

/** Fills its parent. A photo that failed loads again when the connection returns. */
export function PhotoImage({ uri, contentFit }: PhotoImageProps) {
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');
  const isOnline = useAppSelector(selectIsOnline);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (wasOnline !== isOnline) {
    setWasOnline(isOnline);
    if (isOnline && status === 'error') setStatus('loading');
  }

  if (status === 'error') return <PhotoMessage icon={ImageOff} text="Couldn't load this photo" />;
  return (
    <View style={styles.container}>
      {status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
      <Image
        source={{ uri }}
        contentFit={contentFit}
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('error')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
