import { findItem, type Avatar, type GiftHistory, type LimitedProfile } from '@poppet/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Skeleton, SkeletonBlock } from '../common/states/Skeleton';
import { AppText } from '../common/typography/AppText';
import { ItemThumbnail } from '../scene/ItemThumbnail';

const HEAD_SIZE = 40;
const GIFT_SIZE = 44;

interface GiftRowProps {
  title: string;
  avatar: Avatar | null;
  /** Undefined while it loads. */
  gifts: GiftHistory | undefined;
}

function describeCount(count: number): string {
  if (count === 0) return 'None yet';
  return count === 1 ? '1 gift' : `${count} gifts`;
}

function GiftRow({ title, avatar, gifts }: GiftRowProps) {
  const items = gifts?.latestItemIds.flatMap(itemId => findItem(itemId) ?? []) ?? [];

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <AvatarHead avatar={avatar} size={HEAD_SIZE} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        {gifts ? (
          <AppText variant="secondary" color="textSecondary">
            {describeCount(gifts.totalCount)}
          </AppText>
        ) : (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width={56} height={12} />
          </Skeleton>
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.gifts}
      >
        {items.map(({ id, name }, index) => (
          <View key={index} accessible role="img" aria-label={name}>
            <ItemThumbnail
              itemId={id}
              avatar={null}
              partnerAvatar={null}
              width={GIFT_SIZE}
              height={GIFT_SIZE}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface ExchangedGiftsProps {
  friend: LimitedProfile;
  sentGifts: GiftHistory | undefined;
  receivedGifts: GiftHistory | undefined;
}

export function ExchangedGifts({ friend, sentGifts, receivedGifts }: ExchangedGiftsProps) {
  return (
    <MenuGroup>
      <GiftRow title={`From ${friend.displayName}`} avatar={friend.avatar} gifts={receivedGifts} />
      <GiftRow title="From you" avatar={useOwnAvatar()} gifts={sentGifts} />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingLeft: spacing.md,
  },
  text: { width: '30%' },
  skeleton: { paddingVertical: 3 },
  strip: { flex: 1 },
  gifts: { flexGrow: 1, justifyContent: 'flex-end', paddingRight: spacing.sm },
});
