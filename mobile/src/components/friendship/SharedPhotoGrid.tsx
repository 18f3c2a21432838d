import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { getErrorCode, getMediaUrls } from '@poppet/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Person } from '../../state/friends/friendSelectors';
import { useGetPhotoEventsInfiniteQuery } from '../../state/friends/sharedPhotoRequests';
import { colors, spacing } from '../../theme/tokens';
import { PhotoImage } from '../chat/photos/PhotoImage';
import { ScreenList } from '../common/layout/ScreenList';
import { NoResults } from '../common/states/NoResults';
import { RetryRow } from '../common/states/RetryRow';
import { Skeleton } from '../common/states/Skeleton';
import { SectionTitle } from '../common/typography/SectionTitle';

const COLUMN_COUNT = 3;
const GAP = spacing.xs;

/** The list of the profile screen: `header`, and under it the chat's photos, newest first. */
export function SharedPhotoGrid({ friend, header }: { friend: Person; header: ReactElement }) {
  const navigation = useAppNavigation();
  const { mediaStore } = useServices();
  const side =
    (useWindowDimensions().width - 2 * spacing.lg - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
  const tileStyle = [styles.tile, { width: side, height: side }];
  const { currentData, isError, error, hasNextPage, fetchNextPage, refetch } =
    useGetPhotoEventsInfiniteQuery({ conversationId: friend.conversationId });

  // A photo can be unsent while the viewer covers this list.
  useRefetchOnScreenFocus({ currentData, refetch });

  const events = currentData?.pages.flatMap(page => page.documents) ?? [];
  const photos = events.flatMap(event =>
    getMediaUrls(event)
      .filter(url => mediaStore.isOwnUrl(url))
      .map((uri, index) => ({ key: `${event.clientId} ${index}`, uri, event, index })),
  );

  function renderFooter() {
    if (isError) {
      const retry = hasNextPage ? () => fetchNextPage() : refetch;
      return (
        <RetryRow
          title="Couldn't load your photos"
          errorCode={getErrorCode(error)}
          onRetry={retry}
        />
      );
    }
    if (!currentData || hasNextPage) {
      return (
        <Skeleton style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, index) => (
            <View key={index} style={tileStyle} />
          ))}
        </Skeleton>
      );
    }
    return photos.length === 0 ? (
      <NoResults image={cameraImage} message="Photos that you send each other collect here." />
    ) : null;
  }

  return (
    <ScreenList
      data={photos}
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={styles.row}
      renderItem={({ item: { uri, event, index } }) => (
        <View style={tileStyle}>
          <PhotoImage
            uri={uri}
            contentFit="cover"
            isCompact
            accessibilityLabel={`Photo from ${event.senderId === friend.userId ? friend.profile.displayName : 'you'}`}
            onPress={() => navigation.navigate('PhotoViewer', { event, index })}
          />
        </View>
      )}
      initialNumToRender={2}
      onEndReached={hasNextPage && !isError ? () => fetchNextPage() : undefined}
      ListHeaderComponent={
        <>
          {header}
          <SectionTitle title="Photos" />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: spacing.lg, paddingBottom: GAP },
  tile: { borderRadius: spacing.md, overflow: 'hidden', backgroundColor: colors.cardBackground },
});
