import type { Avatar } from '@poppet/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getMoodText } from '../../text/moodText';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';
import { MoodHead } from '../scene/MoodHead';

export const STRIP_HEAD_SIZE = 66;

interface MoodStripItemProps {
  label: string;
  avatar: Avatar | null;
  moodId: string | null;
  onPress: () => void;
  /** An overlay on the head. */
  children?: ReactNode;
}

export function MoodStripItem({ label, avatar, moodId, onPress, children }: MoodStripItemProps) {
  const moodText = getMoodText(moodId);

  return (
    <Touchable
      accessibilityLabel={moodText ? `${label}, ${moodText}` : label}
      onPress={onPress}
      style={styles.item}
    >
      <MoodHead avatar={avatar} moodId={moodId} size={STRIP_HEAD_SIZE} hasBadge />
      <AppText
        variant="caption"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { width: 82, marginEnd: spacing.xs, alignItems: 'center', gap: 6 },
  label: { alignSelf: 'stretch' },
});
