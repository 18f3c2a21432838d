import { StyleSheet, View } from 'react-native';
import type { InventoryGift } from '../../../state/ownership/ownershipSelectors';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { QuantityMark } from '../../common/indicators/QuantityMark';
import { Tag } from '../../common/indicators/Tag';
import { AppText } from '../../common/typography/AppText';
import { GiftArt } from '../GiftArt';

const ART_SIZE = 108;

export function InventoryCard({ gift, onUse }: { gift: InventoryGift; onUse: () => void }) {
  const { id, name, quantity, readyQuantity } = gift;

  return (
    <View role="listitem" aria-label={name} style={styles.card}>
      <View style={styles.details}>
        <GiftArt itemId={id} size={ART_SIZE} />
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {readyQuantity > 0 && <Tag label={`${readyQuantity} ready to use`} />}
      </View>
      <View style={styles.quantity}>
        <QuantityMark quantity={quantity + readyQuantity} />
      </View>
      <Button
        label="Use"
        accessibilityLabel={`Use ${name}`}
        variant={readyQuantity > 0 ? 'primary' : 'raised'}
        size="compact"
        onPress={onUse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
  details: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  quantity: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
