import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import { findItemOfKind, UNKNOWN_ITEM_TEXT } from '@poppet/core';
import Share from 'lucide-react-native/icons/share';
import { memo, useEffect, useMemo, useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import type { Chat } from '../../../state/chats/chat';
import type { ItemContent } from '../../../state/composer/sendThunks';
import { colors, radii, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { Wordmark } from '../../common/graphics/Wordmark';
import { Scene } from '../../scene/Scene';
import { computeSceneLayout, getSceneHeight, getTouchBox } from '../../scene/sceneLayout';
import { useFacePreloading } from '../../scene/useFacePreloading';
import type { ExportedClip } from '../../share/useClipExport';
import type { InputPanel } from '../useInputPanel';
import { FigureTapTargets } from './FigureTapTargets';
import { PlaceLabel } from './PlaceLabel';
import { QuickActions } from './QuickActions';
import { SceneTapTarget } from './SceneTapTarget';
import { ShareClipButton } from './ShareClipButton';
import { useScreenshot } from './useScreenshot';
import { useSoundEffects } from './useSoundEffects';

interface ChatSceneProps {
  chat: Chat;
  inputPanel: InputPanel;
  player: ScenePlayer;
  placeId: string;
  isNight: boolean;
  moodId: string | null;
  userCompanionId: string | null;
  partnerCompanionId: string | null;
  /** The latest animation, if the user can share it. */
  exportedClip: ExportedClip | null;
  isPartnerTyping?: boolean;
  voice?: ComponentProps<typeof Scene>['voice'];
  onSendItem: (content: ItemContent) => void;
}

/** Expands the scene for each new clip, except speech, which fits the collapsed height. */
function useExpandOnClip(player: ScenePlayer, { setSceneCollapsed }: InputPanel): void {
  useEffect(() => {
    let previousPlayback = player.getState().playback;
    return player.subscribe(() => {
      const { playback } = player.getState();
      const isNewClip = playback !== null && playback !== previousPlayback;
      previousPlayback = playback;
      if (isNewClip && playback.request.type !== 'speech') setSceneCollapsed(false);
    });
  }, [player, setSceneCollapsed]);
}

/** The scene with its controls. */
export const ChatScene = memo(function ChatScene({
  chat: { userAvatar, partner, status },
  inputPanel,
  moodId,
  userCompanionId,
  partnerCompanionId,
  exportedClip,
  onSendItem,
  ...sceneProps
}: ChatSceneProps) {
  const { width } = useWindowDimensions();
  const { hapticsService } = useServices();
  const playSound = useSoundEffects();
  const isActive = useIsScreenActive();
  const { viewRef, shareScreenshot, isSharing } = useScreenshot();
  const members = useMemo(
    () => ({
      user: { avatar: userAvatar, moodId, companionId: userCompanionId },
      partner: { avatar: partner.avatar, moodId: partner.mood, companionId: partnerCompanionId },
    }),
    [userAvatar, moodId, partner, userCompanionId, partnerCompanionId],
  );
  useFacePreloading(userAvatar, isActive);
  useFacePreloading(partner.avatar, isActive);
  const { player } = sceneProps;
  useExpandOnClip(player, inputPanel);

  const showsControls = !inputPanel.isSceneCollapsed && !isSharing;
  const canSend = status === 'active';
  const [hasQuickActions, setHasQuickActions] = useState(false);
  if (hasQuickActions && !(showsControls && canSend)) setHasQuickActions(false);

  function playTap(request: PlaybackRequest) {
    inputPanel.show('none');
    player.playNow(request);
  }

  function openQuickActions() {
    hapticsService.playHaptic('selection');
    setHasQuickActions(true);
  }

  function sendQuickAction(itemId: string) {
    setHasQuickActions(false);
    onSendItem({ type: 'action', itemId });
  }

  const layout = computeSceneLayout(width, getSceneHeight(width));
  // The share buttons move above the user's companion, which they would otherwise cover.
  const raisedStyle = userCompanionId !== null && {
    flexDirection: 'column' as const,
    bottom: layout.height - getTouchBox('companion', 'user', layout).top,
  };
  const placeName = findItemOfKind('place', sceneProps.placeId)?.name ?? UNKNOWN_ITEM_TEXT;
  const placeText = sceneProps.isNight ? `${placeName} · night` : placeName;

  return (
    <View style={styles.frame}>
      <View ref={viewRef} collapsable={false} style={styles.screenshotArea}>
        <Scene
          {...sceneProps}
          {...members}
          width={width}
          isActive={isActive}
          accessibilityLabel={`You and ${partner.displayName}: ${placeText}`}
          collapseProgress={inputPanel.collapseProgress}
          onHaptic={hapticsService.playHaptic}
          onSound={playSound}
        />
        {isSharing && (
          <View style={styles.wordmark}>
            <Wordmark width={52} />
          </View>
        )}
      </View>
      <SceneTapTarget player={player} inputPanel={inputPanel}>
        <FigureTapTargets
          layout={layout}
          partnerName={partner.displayName}
          companionIds={{ user: userCompanionId, partner: partnerCompanionId }}
          onTap={playTap}
          onOpenQuickActions={canSend ? openQuickActions : undefined}
        />
      </SceneTapTarget>
      {showsControls && !sceneProps.isPartnerTyping && !hasQuickActions && (
        <PlaceLabel name={placeName} isNight={sceneProps.isNight} player={player} />
      )}
      <View style={[styles.shareButtons, raisedStyle, hasQuickActions && styles.hidden]}>
        <ShareClipButton clip={showsControls ? exportedClip : null} />
        {showsControls && (
          <IconButton
            icon={Share}
            variant="overlay"
            accessibilityLabel="Share a screenshot"
            onPress={shareScreenshot}
          />
        )}
      </View>
      {hasQuickActions && (
        <QuickActions onSelect={sendQuickAction} onClose={() => setHasQuickActions(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.scene, overflow: 'hidden' },
  screenshotArea: { backgroundColor: colors.cardBackground },
  wordmark: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    paddingHorizontal: 10,
    paddingTop: 6,
    paddingBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  hidden: { display: 'none' },
  shareButtons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    pointerEvents: 'box-none',
  },
});
