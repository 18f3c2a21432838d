import { DEFAULT_AVATAR, findItem } from '@poppet/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import type { LedgerEntry } from '../../../state/rewards/ledgerRequests';
import { formatClockTime, formatShortDate } from '../../../text/timeText';
import { Row } from '../../common/rows/Row';
import { AppText } from '../../common/typography/AppText';
import { ItemArt } from '../ItemArt';
import { RewardRow } from './RewardRow';

const ART_SIZE = 48;

interface LedgerRowProps {
  entry: LedgerEntry;
  currentTime: number;
}

export const LedgerRow = memo(function LedgerRow({ entry, currentTime }: LedgerRowProps) {
  const { reason, refId, delta, createdAt } = entry;
  const avatar = useOwnAvatar() ?? DEFAULT_AVATAR;
  const timeText = `${formatShortDate(createdAt, currentTime)} · ${formatClockTime(createdAt)}`;
  if (reason !== 'purchase')
    return <RewardRow reason={reason} subtitle={timeText} amount={delta} />;

  const item = findItem(refId);
  return (
    <Row
      title={item?.name ?? 'Store purchase'}
      subtitle={timeText}
      leading={
        <View style={styles.art}>
          {item && <ItemArt item={item} avatar={avatar} width={ART_SIZE} height={ART_SIZE} />}
        </View>
      }
      trailing={
        <AppText variant="heading" aria-label={`Minus ${-delta} coins`}>
          −{-delta}
        </AppText>
      }
    />
  );
});

const styles = StyleSheet.create({
  art: { width: ART_SIZE, height: ART_SIZE },
});
