import { ITEMS_BY_KIND } from '@poppet/core';
import Share from 'lucide-react-native/icons/share';
import { useWindowDimensions, View } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { setOwnMood } from '../../state/user/moodSender';
import { selectOwnMood } from '../../state/user/userSelectors';
import { Button } from '../common/controls/Button';
import { IconButton } from '../common/controls/IconButton';
import { Header } from '../common/layout/Header';
import { useSheetBottomPadding } from '../common/sheets/SheetPanel';
import { Tile } from '../common/tiles/Tile';
import { TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { ItemThumbnail } from '../scene/ItemThumbnail';
import type { ExportedClip } from '../share/useClipExport';

const HEIGHT_RATIO = 0.67;

interface MoodPickerProps {
  onExport: (clip: ExportedClip) => void;
  onClose: () => void;
}

export function MoodPicker({ onExport, onClose }: MoodPickerProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hapticsService } = useServices();
  const { showError } = useToast();
  const avatar = useOwnAvatar();
  const moodId = useAppSelector(selectOwnMood);
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const artSize = useTileArtSize();
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  const paddingBottom = useSheetBottomPadding();

  function selectMood(itemId: string | null) {
    hapticsService.playHaptic('selection');
    dispatch(setOwnMood(itemId)).catch(showError);
    onClose();
  }

  function shareSticker(itemId: string) {
    onExport({ request: { itemId }, thumbnail: { itemId, avatar, partnerAvatar: null } });
    onClose();
  }

  return (
    <View style={{ height, marginBottom: -paddingBottom }}>
      <Header title="Your mood" titleVariant="heading">
        {moodId !== null && (
          <Button
            label="Clear"
            accessibilityLabel="Clear mood"
            variant="text"
            size="compact"
            onPress={() => selectMood(null)}
          />
        )}
        {moodId !== null && (
          <IconButton
            icon={Share}
            variant="filled"
            accessibilityLabel="Share as a sticker"
            onPress={() => shareSticker(moodId)}
          />
        )}
        <Button
          label="More"
          accessibilityLabel="More moods"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('StoreOverlay', { kind: 'mood' })}
        />
      </Header>
      <TileGrid
        paddingBottom={paddingBottom}
        items={ITEMS_BY_KIND.mood.filter(({ id }) => ownedItemIds.has(id))}
        renderTile={({ id, name }) => (
          <Tile label={name} isSelected={id === moodId} onPress={() => selectMood(id)}>
            <ItemThumbnail itemId={id} avatar={avatar} partnerAvatar={null} {...artSize} />
          </Tile>
        )}
      />
    </View>
  );
}
