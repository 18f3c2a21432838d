import { StyleSheet, View } from 'react-native';
import { AvatarHead } from '../../avatar/AvatarHead';
import type { Expression } from '../../avatar/pose';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface FormIntroProps {
  title: string;
  message: string;
  expression: Expression;
}

export function FormIntro({ title, message, expression }: FormIntroProps) {
  const avatar = useOwnAvatar();

  return (
    <View style={styles.container}>
      <AvatarHead avatar={avatar} expression={expression} size={88} />
      <AppText variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
