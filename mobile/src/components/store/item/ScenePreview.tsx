import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { DEFAULT_PLACE_ID, type Avatar, type CatalogItem } from '@poppet/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Chip } from '../../common/controls/Chip';
import { Scene } from '../../scene/Scene';
import { usePreviewPlayer } from './usePreviewPlayer';

const PARTNER = { avatar: MASCOT_AVATAR, moodId: null };
const DAY_NIGHT_INTERVAL_MS = 3000;

interface ScenePreviewProps {
  item: CatalogItem;
  avatar: Avatar;
  width: number;
  height: number;
  isActive: boolean;
  isCelebrating: boolean;
}

/** Shows an action, a gift, a mood or a place. Day and night alternate until the user picks one. */
export function ScenePreview({
  item,
  avatar,
  width,
  height,
  isActive,
  isCelebrating,
}: ScenePreviewProps) {
  const player = usePreviewPlayer(item, isActive, isCelebrating);
  const [timeOfDay, setTimeOfDay] = useState({ isNight: false, isChosen: false });
  const hasNight = item.kind === 'place' && item.nightChance > 0;

  useEffect(() => {
    if (!hasNight || !isActive || timeOfDay.isChosen) return;
    const timer = setTimeout(
      () => setTimeOfDay({ ...timeOfDay, isNight: !timeOfDay.isNight }),
      DAY_NIGHT_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [hasNight, isActive, timeOfDay]);

  return (
    <>
      <Scene
        width={width}
        height={height}
        placeId={item.kind === 'place' ? item.id : DEFAULT_PLACE_ID}
        isNight={hasNight && timeOfDay.isNight}
        partner={PARTNER}
        user={{ avatar, moodId: item.kind === 'mood' ? item.id : null }}
        player={player}
        isActive={isActive}
        accessibilityLabel={`Preview of ${item.name}`}
      />
      {hasNight && (
        <View role="tablist" style={styles.timeOfDayTabs}>
          <Chip
            label="Day"
            isSelected={!timeOfDay.isNight}
            onPress={() => setTimeOfDay({ isNight: false, isChosen: true })}
          />
          <Chip
            label="Night"
            isSelected={timeOfDay.isNight}
            onPress={() => setTimeOfDay({ isNight: true, isChosen: true })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeOfDayTabs: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
});
