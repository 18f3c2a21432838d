import { listSlotItemIds, type Avatar, type AvatarSlot } from '@poppet/core';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { colors } from '../../theme/tokens';
import { ClosetItemImage } from '../avatar/ClosetItemImage';
import { CoinAmount } from '../common/indicators/CoinAmount';
import { Tile } from '../common/tiles/Tile';
import { isSameAvatar } from './avatarEdits';
import type { EditorAction } from './editorState';

interface ClosetTileProps {
  /** Wears the tile's item in `slot`. */
  avatar: Avatar;
  slot: AvatarSlot;
  name: string;
  price: number;
  artSize: number;
  hasArt: boolean;
  isLocked: boolean;
  isSelected: boolean;
  onEdit: (action: EditorAction) => void;
}

function arePropsEqual(
  { avatar: previousAvatar, ...previousProps }: ClosetTileProps,
  { avatar, ...props }: ClosetTileProps,
): boolean {
  return isSameAvatar(previousAvatar, avatar) && shallowEqual(previousProps, props);
}

export const ClosetTile = memo(function ClosetTile({
  avatar,
  slot,
  name,
  price,
  artSize,
  hasArt,
  isLocked,
  isSelected,
  onEdit,
}: ClosetTileProps) {
  const itemId = listSlotItemIds(avatar, slot)[0] ?? null;

  return (
    <Tile
      label={name}
      accessibilityLabel={isLocked ? `${name}, locked, ${price} coins` : name}
      isSelected={isSelected}
      onPress={() => onEdit({ type: 'itemSelected', slot, itemId })}
      badge={isLocked && <Lock size={16} color={colors.textSecondary} />}
      footer={isLocked && <CoinAmount amount={price} />}
    >
      {hasArt ? (
        <ClosetItemImage avatar={avatar} slot={slot} itemId={itemId} size={artSize} />
      ) : (
        <View style={{ height: artSize }} />
      )}
    </Tile>
  );
}, arePropsEqual);
