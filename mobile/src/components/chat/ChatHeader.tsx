import type { LimitedProfile } from '@poppet/core';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { BackHeader } from '../common/layout/BackHeader';
import { AppText } from '../common/typography/AppText';
import { MoodHead } from '../scene/MoodHead';

/** In a narrower window the head, which the scene also shows, would truncate most names. */
const MIN_WIDTH_WITH_HEAD = 360;

interface ChatHeaderProps {
  partner: LimitedProfile;
  subtitle: string | undefined;
  /** The number of days on which both friends wrote. */
  dayCount?: number;
  onOpenProfile?: () => void;
  /** The trailing controls. */
  children: ReactNode;
}

export function ChatHeader({
  partner,
  subtitle,
  dayCount = 0,
  onOpenProfile,
  children,
}: ChatHeaderProps) {
  const { displayName } = partner;
  const hasHead = useWindowDimensions().width >= MIN_WIDTH_WITH_HEAD;
  const daysText =
    dayCount > 0 ? `${dayCount} ${dayCount === 1 ? 'day' : 'days'} together` : undefined;
  const partnerTitle = (
    <Touchable
      role={onOpenProfile ? 'button' : 'heading'}
      accessibilityLabel={[displayName, subtitle, daysText].filter(Boolean).join(', ')}
      disabled={!onOpenProfile}
      onPress={onOpenProfile}
      style={styles.partner}
    >
      {hasHead && <MoodHead avatar={partner.avatar} moodId={partner.mood} size={38} />}
      <View style={styles.text}>
        <AppText variant="heading" align="left" numberOfLines={1}>
          {displayName}
        </AppText>
        <View style={styles.subtitleRow}>
          {daysText && (
            <View style={[styles.days, !subtitle && styles.shrinking]}>
              <CalendarHeart size={13} color={colors.coinColor} />
              <AppText variant="captionStrong" color="coinColor" numberOfLines={1}>
                {subtitle ? dayCount : daysText}
              </AppText>
            </View>
          )}
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {subtitle}
            </AppText>
          )}
        </View>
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
  subtitleRow: { flexDirection: 'row', gap: 6 },
  days: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrinking: { flexShrink: 1 },
  // Plain icons need no gap, which leaves more width for the name.
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
});
