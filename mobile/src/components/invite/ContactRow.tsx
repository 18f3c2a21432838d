import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTask } from '../../hooks/useTask';
import type { ContactEntry } from '../../state/friends/contactEntries';
import { colors, radii } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { Row } from '../common/rows/Row';
import { AppText } from '../common/typography/AppText';
import { InviteButton } from '../friends/InviteButton';
import { UserRow } from '../friends/UserRow';
import { useInviteLink } from './useInviteLink';

export const ContactRow = memo(function ContactRow({ entry }: { entry: ContactEntry }) {
  const { name, phoneNumber } = entry.contact;
  const { shareLink, textLink } = useInviteLink();
  const shareTask = useTask(() => (phoneNumber ? textLink(phoneNumber) : shareLink()));

  if (entry.type === 'user') {
    return <UserRow userId={entry.user.userId} profile={entry.user} subtitle={name} />;
  }

  return (
    <Row
      title={name}
      subtitle={entry.type === 'email' ? entry.email : (phoneNumber ?? 'Send a link')}
      leading={
        <View aria-hidden style={styles.initial}>
          <AppText variant="heading" color="accentText">
            {Array.from(name)[0]?.toUpperCase()}
          </AppText>
        </View>
      }
      controls={
        entry.type === 'email' ? (
          <InviteButton channel="contacts" email={entry.email} />
        ) : (
          <Button
            label="Invite"
            accessibilityLabel={`Invite ${name}`}
            variant="light"
            size="compact"
            isBusy={shareTask.isRunning}
            onPress={shareTask.run}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  initial: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentBackground,
  },
});
