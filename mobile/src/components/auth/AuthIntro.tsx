import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import type { Expression } from '@poppet/animation/engine/rig/pose';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { AppText } from '../common/typography/AppText';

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
