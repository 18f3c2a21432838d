import type { LimitedProfile } from '@poppet/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { BackHeader } from '../common/layout/BackHeader';
import { AppText } from '../common/typography/AppText';
import { MoodHead } from '../scene/MoodHead';

interface ChatHeaderProps {
  partner: LimitedProfile;
  subtitle: string | undefined;
  onOpenProfile?: () => void;
  /** The trailing controls. */
  children: ReactNode;
}

export function ChatHeader({ partner, subtitle, onOpenProfile, children }: ChatHeaderProps) {
  const { displayName } = partner;
  const partnerTitle = (
    <Touchable
      role={onOpenProfile ? 'button' : 'heading'}
      accessibilityLabel={subtitle === undefined ? displayName : `${displayName}, ${subtitle}`}
      disabled={!onOpenProfile}
      onPress={onOpenProfile}
      style={styles.partner}
    >
      <MoodHead avatar={partner.avatar} moodId={partner.mood} size={38} />
      <View style={styles.text}>
        <AppText variant="heading" align="left" numberOfLines={1}>
          {displayName}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );

  return (
    <BackHeader titleContent={partnerTitle}>
      <View style={styles.controls}>{children}</View>
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  partner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  // Plain icons need no gap, which leaves more width for the name.
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
});
