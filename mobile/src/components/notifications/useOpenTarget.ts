import type { NotificationTarget } from '@poppet/core';
import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { getRoutesToChat } from './routesToChat';

/** Returns a function that opens the screen of a notification. The caller is a stack screen. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();

  return useCallback(
    target => {
      if (target.screen === 'friends') return navigation.popTo('Tabs', { screen: 'Friends' });

      navigation.dispatch(state => {
        const routes = getRoutesToChat(state.routes, target.conversationId);
        return CommonActions.reset({ index: routes.length - 1, routes });
      });
    },
    [navigation],
  );
}
