import { getInviteAppUrl } from '@poppet/core';
import type { LinkService } from '@poppet/mobile/src/services/deviceServices';

/** The preview is the dev download page, so its `?invite=CODE` stands in for a `poppet://` link. */
export const previewLinkService: LinkService = {
  onOpen(listener) {
    const code = new URLSearchParams(location.search).get('invite');
    if (code !== null) {
      // A reload is a cold start from the home screen, which has no link.
      history.replaceState(null, '', location.pathname);
      listener(getInviteAppUrl(code));
    }
    return () => undefined;
  },
};
