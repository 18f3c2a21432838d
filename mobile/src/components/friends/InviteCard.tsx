import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { INVITE_COINS } from '@poppet/core';
import { Image } from 'expo-image';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectHasInviteRewardsLeft } from '../../state/rewards/coinSelectors';
import { colors, sizes, spacing } from '../../theme/tokens';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';

export function InviteCard() {
  const navigation = useAppNavigation();
  const hasRewardsLeft = useAppSelector(selectHasInviteRewardsLeft);

  return (
    <View style={styles.container}>
      <MenuGroup>
        <Row
          title="Invite friends"
          subtitle={
            hasRewardsLeft ? `Get ${INVITE_COINS} coins when one joins` : 'The more, the merrier'
          }
          subtitleLineCount={2}
          leading={<Image source={letterImage} style={styles.image} />}
          trailing={<ChevronRight size={sizes.icon} color={colors.textSecondary} />}
          onPress={() => navigation.navigate('Invite')}
        />
      </MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  image: { width: 40, height: 40, marginVertical: spacing.xs },
});
