import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

interface Query {
  currentData?: unknown;
  refetch: () => unknown;
}

/** Refetches `query`, if it has data, whenever the calling screen gains focus. */
export function useRefetchOnScreenFocus({ currentData, refetch }: Query): void {
  const isFocused = useIsFocused();
  const refetchLoadedData = useLatestCallback(() => {
    if (currentData) refetch();
  });

  useEffect(() => {
    if (isFocused) refetchLoadedData();
  }, [isFocused, refetchLoadedData]);
}
