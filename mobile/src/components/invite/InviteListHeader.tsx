import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../hooks/usePermission';
import { spacing } from '../../theme/tokens';
import { SectionTitle } from '../common/typography/SectionTitle';
import { DelayedMount } from '../deferred/DelayedMount';
import { ContactsPermissionCard } from './ContactsPermissionCard';
import { ContactsStatus } from './ContactsStatus';
import { EmailInviteForm } from './EmailInviteForm';
import { InviteLinkCard } from './InviteLinkCard';
import { InviteOptions } from './InviteOptions';
import { InviteRewardCard } from './InviteRewardCard';
import type { Contacts } from './useContacts';

interface InviteListHeaderProps {
  /** A hidden header stays mounted, so that a typed address is kept. */
  isHidden: boolean;
  permission: Permission;
  contacts: Contacts;
}

export function InviteListHeader({ isHidden, permission, contacts }: InviteListHeaderProps) {
  const needsPermission = permission.status === 'requestable' || permission.status === 'denied';

  return (
    <View style={[styles.header, isHidden && styles.hidden]}>
      <View style={styles.cards}>
        <InviteLinkCard />
        <DelayedMount>
          <InviteRewardCard />
          <EmailInviteForm />
          {needsPermission && <ContactsPermissionCard permission={permission} />}
          <InviteOptions />
        </DelayedMount>
      </View>
      {!needsPermission && (
        <DelayedMount>
          <SectionTitle title="Your contacts" />
          <View style={styles.cards}>
            <ContactsStatus permission={permission} contacts={contacts} />
          </View>
        </DelayedMount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.xs },
  hidden: { display: 'none' },
  cards: { gap: spacing.md },
});
