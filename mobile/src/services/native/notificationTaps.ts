import type { NotificationTarget } from '@poppet/core';
import type { Unsubscribe } from '../deviceServices';

type TargetListener = (target: NotificationTarget) => void;

interface TappedNotification {
  id?: string;
  data?: Record<string, unknown> | null;
}

function parseTarget(data: TappedNotification['data']): NotificationTarget | null {
  if (data?.screen === 'friends') return { screen: 'friends' };
  if (data?.screen === 'chat' && typeof data.conversationId === 'string') {
    return { screen: 'chat', conversationId: data.conversationId };
  }
  return null;
}

/**
 * The tap that launches the app arrives before any listener, and can arrive both as an event and as
 * the initial notification. This emitter holds it for the first listener and drops the duplicate.
 */
export function createTapEmitter() {
  const listeners = new Set<TargetListener>();
  const reportedIds = new Set<string | undefined>();
  let pendingTarget: NotificationTarget | null = null;

  function emitTarget(target: NotificationTarget): void {
    pendingTarget = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  return {
    reportTap({ id, data }: TappedNotification): void {
      const target = parseTarget(data);
      if (!target || reportedIds.has(id)) return;
      reportedIds.add(id);
      emitTarget(target);
    },

    addListener(listener: TargetListener): Unsubscribe {
      listeners.add(listener);
      if (pendingTarget) emitTarget(pendingTarget);
      return () => listeners.delete(listener);
    },
  };
}
