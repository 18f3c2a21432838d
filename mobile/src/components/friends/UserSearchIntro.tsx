import magnifierImage from '@lobehub/fluent-emoji-3d/assets/1f50e.webp';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useListBottomPadding } from '../../hooks/useListBottomPadding';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppSelector } from '../../state/hooks';
import { selectOwnDisplayName } from '../../state/user/userSelectors';
import { spacing } from '../../theme/tokens';
import { AvatarIllustration } from '../common/graphics/AvatarIllustration';
import { AppText } from '../common/typography/AppText';
import { InviteCard } from './InviteCard';

export function UserSearchIntro() {
  const avatar = useOwnAvatar();
  const displayName = useAppSelector(selectOwnDisplayName);
  const paddingBottom = useListBottomPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    >
      <View style={styles.intro}>
        <AvatarIllustration avatar={avatar} heldImage={magnifierImage} heightRatio={0.22} />
        <AppText role="heading" variant="subtitle" align="center">
          Who are you looking for?
        </AppText>
        <AppText color="textSecondary" align="center">
          Friends can find you as <AppText>{displayName}</AppText>.
        </AppText>
      </View>
      <InviteCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
});
