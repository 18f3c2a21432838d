import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SectionTitle } from '../common/typography/SectionTitle';
import { EmailInviteForm } from './EmailInviteForm';
import { InviteLinkCard } from './InviteLinkCard';
import { InviteOptions } from './InviteOptions';
import { InviteRewardCard } from './InviteRewardCard';

interface InviteListHeaderProps {
  /** A hidden header stays mounted, so that a typed address is kept. */
  isHidden: boolean;
  /** Shown under the title of the contacts. */
  children: ReactNode;
}

export function InviteListHeader({ isHidden, children }: InviteListHeaderProps) {
  return (
    <View style={[styles.header, isHidden && styles.hidden]}>
      <View style={styles.cards}>
        <InviteLinkCard />
        <InviteRewardCard />
        <EmailInviteForm />
        <InviteOptions />
      </View>
      <SectionTitle title="Your contacts" />
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.xs },
  hidden: { display: 'none' },
  cards: { gap: spacing.md },
});
