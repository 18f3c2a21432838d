import type { NotificationTarget } from '@poppet/core';
import { useCallback } from 'react';
import { createOpenChatAction } from '../../routing/openChatAction';
import { useAppNavigation } from '../../routing/useAppNavigation';

/** Returns a function that opens the screen of a notification. The caller is a stack screen. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();

  return useCallback(
    target => {
      if (target.screen === 'friends') return navigation.popTo('Tabs', { screen: 'Friends' });
      navigation.dispatch(({ routes }) => createOpenChatAction(routes, target.conversationId));
    },
    [navigation],
  );
}
