import { findInviteCode } from '@poppet/core';
import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { useAppNavigation } from '../routing/useAppNavigation';
import { useIsNavigatorMounted } from '../routing/useIsNavigatorMounted';
import type { AppServices } from '../services/appServices';
import { PENDING_INVITE_KEY } from '../state/session/deviceStorageKeys';
import { useRequiredContext } from './useRequiredContext';

/** The code of an invite that the user has opened and not answered. */
interface PendingInvite {
  code: string | null;
  setCode: (code: string | null) => void;
}

export const PendingInviteContext = createContext<PendingInvite | null>(null);
PendingInviteContext.displayName = 'PendingInviteContext';

/**
 * Stores the code of each opened invite link, so that it persists through sign-up and a restart.
 */
export function usePendingInviteState({
  deviceStorage,
  errorReporter,
  linkService,
}: AppServices): PendingInvite {
  const [code, setCodeState] = useState<string | null>(null);

  const setCode = useCallback(
    (newCode: string | null) => {
      setCodeState(newCode);
      const write =
        newCode === null
          ? deviceStorage.removeItem(PENDING_INVITE_KEY)
          : deviceStorage.setItem(PENDING_INVITE_KEY, newCode);
      write.catch((error: unknown) => errorReporter.reportError('storePendingInvite', error));
    },
    [deviceStorage, errorReporter],
  );

  useEffect(() => {
    deviceStorage.getItem(PENDING_INVITE_KEY).then(
      storedCode => setCodeState(linkCode => linkCode ?? findInviteCode(storedCode ?? '')),
      (error: unknown) => errorReporter.reportError('loadPendingInvite', error),
    );
    return linkService.onOpen(url => {
      const linkCode = findInviteCode(url);
      if (linkCode) setCode(linkCode);
    });
  }, [deviceStorage, errorReporter, linkService, setCode]);

  return useMemo(() => ({ code, setCode }), [code, setCode]);
}

export function usePendingInvite(): PendingInvite {
  return useRequiredContext(PendingInviteContext);
}

/** Shows the pending invite. The caller is the first screen of its stack, which stays mounted. */
export function useOpenPendingInvite(): void {
  const { code } = usePendingInvite();
  const navigation = useAppNavigation();
  const isNavigatorMounted = useIsNavigatorMounted();

  useEffect(() => {
    if (code && isNavigatorMounted) navigation.navigate('Invitation', { code }, { pop: true });
  }, [code, isNavigatorMounted, navigation]);
}
