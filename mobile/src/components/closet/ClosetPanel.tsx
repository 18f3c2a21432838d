import barberPoleImage from '@lobehub/fluent-emoji-3d/assets/1f488.webp';
import type { Avatar, AvatarSlot, ColorSlot } from '@poppet/core';
import { Button } from '../common/controls/Button';
import { NoResults } from '../common/states/NoResults';
import { ClosetGrid } from './ClosetGrid';
import { PANEL_LABELS, type PanelId } from './closetTabs';
import { ColorRow } from './ColorRow';
import type { EditorAction } from './editorState';
import { SavedOutfits } from './SavedOutfits';
import { listColorSwatches, SKIN_SWATCHES } from './swatches';
import { SwatchGrid } from './SwatchGrid';

const SKIN_COLUMN_COUNT = 6;
const HAIR_COLUMN_COUNT = 7;
const HAIR_SWATCHES = listColorSwatches('hair');
/** The slots whose colors fit in one row above their items. */
const COLOR_ROW_SLOTS = [
  'eyes',
  'makeup',
  'glasses',
  'top',
  'bottom',
  'shoes',
  'headwear',
] satisfies (AvatarSlot & ColorSlot)[];

interface ClosetPanelProps {
  avatar: Avatar;
  panelId: PanelId;
  onEdit: (action: EditorAction) => void;
}

export function ClosetPanel({ avatar, panelId, onEdit }: ClosetPanelProps) {
  const { slots, colors } = avatar;
  const label = PANEL_LABELS[panelId];

  switch (panelId) {
    case 'outfits':
      return <SavedOutfits avatar={avatar} onEdit={onEdit} />;
    case 'skin':
      return (
        <SwatchGrid
          label={label}
          swatches={SKIN_SWATCHES}
          columnCount={SKIN_COLUMN_COUNT}
          selectedId={slots.skin}
          onSelect={itemId => onEdit({ type: 'itemSelected', slot: 'skin', itemId })}
        />
      );
    case 'hairColor':
      return (
        <SwatchGrid
          label={label}
          swatches={HAIR_SWATCHES}
          columnCount={HAIR_COLUMN_COUNT}
          selectedId={colors.hair}
          onSelect={colorId => onEdit({ type: 'colorSelected', slot: 'hair', colorId })}
        />
      );
    case 'facialHairColor':
      if (!slots.facialHair)
        return (
          <NoResults
            image={barberPoleImage}
            message="Pick a style under Facial hair, then its color here."
          />
        );
      return (
        <SwatchGrid
          label={label}
          swatches={HAIR_SWATCHES}
          columnCount={HAIR_COLUMN_COUNT}
          selectedId={colors.facialHair ?? colors.hair}
          onSelect={colorId => onEdit({ type: 'colorSelected', slot: 'facialHair', colorId })}
        >
          <Button
            label={colors.facialHair ? 'Match hair' : 'Matches hair'}
            variant="secondary"
            size="compact"
            isDisabled={!colors.facialHair}
            onPress={() => onEdit({ type: 'colorSelected', slot: 'facialHair', colorId: null })}
          />
        </SwatchGrid>
      );
    default: {
      const colorSlot = COLOR_ROW_SLOTS.find(slot => slot === panelId);
      return (
        <>
          {colorSlot && (
            <ColorRow slot={colorSlot} selectedId={colors[colorSlot]} onEdit={onEdit} />
          )}
          <ClosetGrid avatar={avatar} slot={panelId} onEdit={onEdit} />
        </>
      );
    }
  }
}
