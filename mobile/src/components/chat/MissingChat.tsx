import speechBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectLoadError } from '../../state/sync/loadStatus';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { EmptyState } from '../common/states/EmptyState';
import { LoadError } from '../common/states/LoadError';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { getSceneHeight } from '../scene/sceneLayout';
import { TimelineSkeleton } from './timeline/TimelineSkeleton';

/** A push or a match can name a conversation before the listener has reported it. */
const LOAD_TIMEOUT_MS = 10_000;

export function MissingChat() {
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const errorCode = useAppSelector(state => selectLoadError(state, 'conversations'));
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (errorCode !== null)
    return <LoadError source="conversations" title="Couldn't load this chat" />;
  if (isTimedOut) {
    return (
      <EmptyState
        heldImage={speechBubbleImage}
        title="This chat isn't available"
        message="It may have ended, or it belongs to another account."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <Skeleton>
        <SkeletonBlock width="100%" height={getSceneHeight(width)} borderRadius={radii.scene} />
      </Skeleton>
      <TimelineSkeleton />
      <Skeleton style={{ paddingHorizontal: spacing.md, paddingBottom: bottom + spacing.sm }}>
        <SkeletonBlock width="100%" height={sizes.touchTarget} />
      </Skeleton>
    </>
  );
}
