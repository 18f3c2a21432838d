import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { LimitedProfile } from '@poppet/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MoodHead } from '../../scene/MoodHead';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface ChatHeaderProps {
  partner: LimitedProfile;
  subtitle: string | undefined;
  onOpenProfile?: () => void;
  /** The trailing controls. */
  children: ReactNode;
}

export function ChatHeader({ partner, subtitle, onOpenProfile, children }: ChatHeaderProps) {
  const navigation = useAppNavigation();
  const { displayName } = partner;

  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: sizes.header,
    paddingHorizontal: 6,
  },
  partner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
