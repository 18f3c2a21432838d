import { StyleSheet, View } from 'react-native';
import { AvatarHead } from '../../avatar/AvatarHead';
import type { Expression } from '../../avatar/pose';
import { MASCOT_AVATAR } from '../../scene/mascot';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface AuthIntroProps {
  title: string;
  message: string;
  mascotExpression: Expression;
}

export function AuthIntro({ title, message, mascotExpression }: AuthIntroProps) {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <AvatarHead avatar={MASCOT_AVATAR} expression={mascotExpression} size={76} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
