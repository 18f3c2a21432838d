import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import type { AuthUser } from '../../api/firebaseClient';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useSendVerificationEmailMutation } from '../../state/account/accountRequests';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Row } from '../common/rows/Row';

const VERIFIED_STATUS = {
  icon: BadgeCheck,
  color: colors.successColor,
  text: 'Verified. Friends can find you by it.',
};
const UNVERIFIED_STATUS = {
  icon: CircleAlert,
  color: colors.coinColor,
  text: "Not verified yet, so friends can't find you by it.",
};

export function EmailStatusCard({ authUser: { email, isEmailVerified } }: { authUser: AuthUser }) {
  const [sendVerificationEmail] = useSendVerificationEmailMutation();
  const { showSuccess } = useToast();
  const sendTask = useTask(async () => {
    await sendVerificationEmail().unwrap();
    showSuccess(`Link sent to ${email}`);
  });
  const { icon: Icon, color, text } = isEmailVerified ? VERIFIED_STATUS : UNVERIFIED_STATUS;

  return (
    <View style={styles.card}>
      <Row
        title={email}
        titleLineCount={2}
        subtitle={text}
        subtitleLineCount={3}
        leading={<Icon size={sizes.icon} color={color} />}
      />
      {!isEmailVerified && (
        <Button
          label="Send verification link"
          variant="light"
          size="compact"
          isBusy={sendTask.isRunning}
          onPress={sendTask.run}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
  button: { marginHorizontal: spacing.lg },
});
