import shirtImage from '@lobehub/fluent-emoji-3d/assets/1f455.webp';
import { IDLE_POSE } from '@poppet/animation/engine/rig/pose';
import {
  changeAvatar,
  defineAvatar,
  findItem,
  getOutfit,
  getOutfitId,
  MAX_OUTFIT_COUNT,
  type Avatar,
} from '@poppet/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useToast } from '../../hooks/useToast';
import {
  useDeleteOutfitMutation,
  useSaveOutfitMutation,
} from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { selectUser } from '../../state/user/userSlice';
import { spacing } from '../../theme/tokens';
import { AvatarFigure } from '../avatar/AvatarFigure';
import { Button } from '../common/controls/Button';
import { NoResults } from '../common/states/NoResults';
import { Tile } from '../common/tiles/Tile';
import { DEFERRED_INITIAL_ROW_COUNT, TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { AppText } from '../common/typography/AppText';
import { listUnownedItems } from './avatarEdits';
import type { EditorAction } from './editorState';

const FIGURE_HEIGHT_RATIO = 1.3;

interface SavedOutfitsProps {
  avatar: Avatar;
  onEdit: (action: EditorAction) => void;
}

export function SavedOutfits({ avatar, onEdit }: SavedOutfitsProps) {
  const outfits = useAppSelector(state => selectUser(state).outfits) ?? [];
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const [saveOutfit, saveRequest] = useSaveOutfitMutation();
  const [deleteOutfit, deleteRequest] = useDeleteOutfitMutation();
  const { showError } = useToast();
  const figureHeight = Math.round(useTileArtSize().width * FIGURE_HEIGHT_RATIO);
  const paddingBottom = useBottomPadding();

  const outfit = getOutfit(avatar);
  const isSaved = outfits.map(getOutfitId).includes(getOutfitId(outfit));
  const [unownedItem] = listUnownedItems(defineAvatar(outfit), ownedItemIds);
  const isFull = outfits.length >= MAX_OUTFIT_COUNT;
  const sendRequest = isSaved ? deleteOutfit : saveOutfit;

  function getStatusText(): string {
    if (unownedItem) return `You don't own ${unownedItem.name} yet.`;
    if (isFull && !isSaved) return 'Pick an outfit and remove it to make room.';
    return `${outfits.length} of ${MAX_OUTFIT_COUNT} saved`;
  }

  return (
    <>
      <View style={styles.header}>
        <AppText variant="secondary" color="textSecondary" style={styles.status}>
          {getStatusText()}
        </AppText>
        <Button
          label={isSaved ? 'Remove outfit' : 'Add this outfit'}
          icon={isSaved ? Trash : Plus}
          variant="secondary"
          size="compact"
          isBusy={saveRequest.isLoading || deleteRequest.isLoading}
          isDisabled={!isSaved && (isFull || unownedItem !== undefined)}
          onPress={() => void sendRequest({ outfit }).unwrap().catch(showError)}
        />
      </View>
      <TileGrid
        initialNumToRender={DEFERRED_INITIAL_ROW_COUNT}
        items={outfits.map(savedOutfit => ({ id: getOutfitId(savedOutfit), savedOutfit }))}
        paddingBottom={paddingBottom}
        ListEmptyComponent={
          <NoResults
            image={shirtImage}
            message="Add the clothes, shoes and headwear that you have on, and wear them again with one tap."
          />
        }
        renderTile={({ id, savedOutfit }) => {
          const dressedAvatar = changeAvatar(avatar, savedOutfit);
          return (
            <Tile
              label={findItem(savedOutfit.slots.top)?.name ?? 'Outfit'}
              isSelected={id === getOutfitId(outfit)}
              onPress={() => onEdit({ type: 'replaced', avatar: dressedAvatar })}
            >
              <AvatarFigure avatar={dressedAvatar} pose={IDLE_POSE} height={figureHeight} />
            </Tile>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 6,
  },
  status: { flex: 1, paddingLeft: spacing.xs },
});
