import { getInviteAppUrl } from '@poppet/core';
import type { LinkService } from '@poppet/mobile/src/services/deviceServices';

/**
 * The dev invite page links to the preview with `?invite=CODE`, which replaces a `poppet://` link.
 */
export const previewLinkService: LinkService = {
  onOpen(listener) {
    const code = new URLSearchParams(location.search).get('invite');
    if (code !== null) {
      // The parameter is removed, so that a reload does not open the link again.
      history.replaceState(null, '', location.pathname);
      listener(getInviteAppUrl(code));
    }
    return () => undefined;
  },
};
