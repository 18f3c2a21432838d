import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { DEFAULT_PLACE_ID, getErrorCode, type InvitePreview } from '@poppet/core';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useArtHeight } from '../../hooks/useArtHeight';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useGetInvitePreviewQuery } from '../../state/sharing/sharingRequests';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { PlaceCard } from '../common/graphics/PlaceCard';
import { BackHeader } from '../common/layout/BackHeader';
import { Screen } from '../common/layout/Screen';
import { ErrorState } from '../common/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { StateMessage } from '../common/states/StateMessage';
import { AppText } from '../common/typography/AppText';
import { WavingAvatar } from './WavingAvatar';

const STAGE_HEIGHT_RATIO = 0.46;
/** Keeps the text and both buttons in view on a small phone. */
const MIN_REMAINING_HEIGHT = 364;
const FIGURE_TO_STAGE_HEIGHT = 0.86;

export interface InvitationContent {
  title: string;
  message: string;
  buttons: ReactNode;
}

interface InvitationProps {
  code: string;
  getContent: (preview: InvitePreview) => InvitationContent;
}

function InvitationBody({ code, getContent }: InvitationProps) {
  const navigation = useAppNavigation();
  const stageHeight = Math.min(
    useArtHeight(STAGE_HEIGHT_RATIO),
    useWindowDimensions().height - MIN_REMAINING_HEIGHT,
  );
  const paddingBottom = useBottomPadding();
  const { currentData: preview, error, isFetching, refetch } = useGetInvitePreviewQuery({ code });

  if (getErrorCode(error) === 'invite_not_found') {
    return (
      <StateMessage
        illustration={<Illustration image={letterImage} />}
        title="This invite doesn't work"
        message="It was turned off, or part of the link is missing. Ask your friend for a new one."
      >
        <Button label="OK" onPress={navigation.goBack} />
      </StateMessage>
    );
  }
  if (!preview && error && !isFetching) {
    return (
      <ErrorState
        title="Couldn't open the invite"
        errorCode={getErrorCode(error)}
        onRetry={refetch}
      />
    );
  }
  if (!preview) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="100%" height={stageHeight} borderRadius={radii.scene} />
        <SkeletonBlock width="64%" height={26} />
        <SkeletonBlock width="80%" height={16} />
      </Skeleton>
    );
  }

  const { title, message, buttons } = getContent(preview);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <PlaceCard
        placeId={DEFAULT_PLACE_ID}
        isNight={false}
        style={[styles.stage, { height: stageHeight }]}
      >
        <WavingAvatar
          avatar={preview.avatar}
          height={Math.round(stageHeight * FIGURE_TO_STAGE_HEIGHT)}
        />
      </PlaceCard>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.buttons}>{buttons}</View>
    </ScrollView>
  );
}

/**
 * Shows who sent an invite. Closing the screen clears the pending code, and signing in keeps it.
 */
export function Invitation(props: InvitationProps) {
  const navigation = useAppNavigation();
  const { setCode } = usePendingInvite();
  useEffect(
    () => navigation.addListener('beforeRemove', () => setCode(null)),
    [navigation, setCode],
  );

  return (
    <Screen>
      <BackHeader icon={X} />
      <InvitationBody key={props.code} {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.lg },
  stage: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  buttons: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
