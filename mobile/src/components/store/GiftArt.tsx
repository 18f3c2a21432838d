import type { StillDrawing } from '@poppet/animation/content/closet/stillDrawings';
import { createGlowGradient } from '@poppet/animation/engine/shapes/gradients';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { StillImage } from '../avatar/StillImage';
import { ItemThumbnail } from '../scene/ItemThumbnail';

const GLOW_BOUNDS = { x: 0, y: 0, width: 100, height: 100 };

function drawGlow(): StillDrawing {
  const fill = createGlowGradient(colors.accentText, 0.35);
  return { shapes: [{ type: 'rect', ...GLOW_BOUNDS, fill }], bounds: GLOW_BOUNDS };
}

export function GiftArt({ itemId, size }: { itemId: string; size: number }) {
  return (
    <View>
      <StillImage cacheKey="giftGlow" draw={drawGlow} style={styles.glow} />
      <ItemThumbnail
        itemId={itemId}
        avatar={null}
        partnerAvatar={null}
        width={size}
        height={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0 },
});
