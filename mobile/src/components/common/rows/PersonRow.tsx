import type { LimitedProfile } from '@poppet/core';
import type { ComponentProps } from 'react';
import { getMoodText } from '../../../text/moodText';
import { MoodHead } from '../../scene/MoodHead';
import { Row } from './Row';

interface PersonRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  profile: LimitedProfile;
}

export function PersonRow({
  profile,
  subtitle = getMoodText(profile.mood),
  ...rowProps
}: PersonRowProps) {
  return (
    <Row
      title={profile.displayName}
      subtitle={subtitle}
      leading={<MoodHead avatar={profile.avatar} moodId={profile.mood} size={48} />}
      {...rowProps}
    />
  );
}
