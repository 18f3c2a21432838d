import { STARTER_AVATARS } from '@poppet/animation/content/closet/starterAvatars';
import type { Avatar } from '@poppet/core';
import { StyleSheet } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { Touchable } from '../common/controls/Touchable';
import { DEFERRED_INITIAL_ROW_COUNT, TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { AppText } from '../common/typography/AppText';

export function StarterGrid({ onSelect }: { onSelect: (avatar: Avatar) => void }) {
  const size = useTileArtSize().width + spacing.sm;

  return (
    <TileGrid
      initialNumToRender={DEFERRED_INITIAL_ROW_COUNT}
      items={STARTER_AVATARS}
      paddingBottom={useBottomPadding()}
      ListHeaderComponent={
        <AppText color="textSecondary" style={styles.hint}>
          Pick a starting point for your avatar. You can change everything next.
        </AppText>
      }
      renderTile={({ description, avatar }) => (
        <Touchable
          accessibilityLabel={description}
          onPress={() => onSelect(avatar)}
          style={styles.choice}
        >
          <AvatarHead avatar={avatar} size={size} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  choice: { alignItems: 'center', paddingBottom: spacing.md },
});
