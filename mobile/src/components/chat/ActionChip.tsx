import { getItemIcon } from '@poppet/animation/content/itemIcon';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { ItemContent } from '../../state/composer/sendThunks';
import { colors, radii, sizes } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';

interface ActionChipProps {
  itemId: string;
  label: string;
  onSendItem: (content: ItemContent) => void;
}

/** Sends an action with one tap. */
export function ActionChip({ itemId, label, onSendItem }: ActionChipProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onSendItem({ type: 'action', itemId })}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <Image source={getItemIcon(itemId)} style={styles.icon} />
        <AppText variant="label">{label}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentColor,
    backgroundColor: colors.accentBackground,
  },
  icon: { width: 20, height: 20 },
});
