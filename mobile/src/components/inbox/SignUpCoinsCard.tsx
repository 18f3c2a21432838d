import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { SIGN_UP_COINS } from '@poppet/core';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { signUpCoinsCardClosed } from '../../state/rewards/announcementsSlice';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { GradientFill } from '../common/graphics/GradientFill';
import { AppText } from '../common/typography/AppText';
import { REWARD_GRADIENT } from '../store/coins/EarnCoinsCard';

const TITLE = `You got ${SIGN_UP_COINS} coins!`;
const MESSAGE = 'Spend them in the Store';

/** A card and not a sheet, so that it adds no tap on the way to the first poke. */
export function SignUpCoinsCard() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isShown = useAppSelector(state => state.announcements.hasSignUpCoinsCard);
  if (!isShown) return null;

  const closeCard = () => dispatch(signUpCoinsCardClosed());
  function openStore() {
    closeCard();
    navigation.navigate('Tabs', { screen: 'Store' });
  }

  return (
    <View style={styles.card}>
      <GradientFill gradient={REWARD_GRADIENT} />
      <Touchable
        accessibilityLabel={`${TITLE} ${MESSAGE}`}
        onPress={openStore}
        style={styles.content}
      >
        <Image source={coinImage} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{TITLE}</AppText>
          <AppText variant="secondary">{MESSAGE}</AppText>
        </View>
      </Touchable>
      <IconButton icon={X} accessibilityLabel="Dismiss" onPress={closeCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  image: { width: 40, height: 40 },
  text: { flex: 1 },
});
