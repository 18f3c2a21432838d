import { View } from 'react-native';
import { createGlowGradient } from '../../art/gradients';
import { ItemThumbnail } from '../../scene/ItemThumbnail';
import { colors } from '../../theme/tokens';
import { GradientFill } from '../common/GradientFill';

const GLOW_GRADIENT = createGlowGradient(colors.accentText, 0.3);

export function GiftArt({ itemId, size }: { itemId: string; size: number }) {
  return (
    <View>
      <GradientFill gradient={GLOW_GRADIENT} />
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
