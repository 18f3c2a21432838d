import { getErrorCode, type Avatar, type EndpointRequest, type ErrorCode } from '@poppet/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useExportClipMutation } from '../../state/sharing/sharingRequests';

/** The export request, and the thumbnail that the progress sheet shows. */
export interface ExportedClip {
  request: EndpointRequest<'exportClip'>;
  thumbnail: {
    itemId: string;
    avatar: Avatar | null;
    partnerAvatar: Avatar | null;
    isReceived?: boolean;
  };
}

export type ExportState = { clip: ExportedClip } & (
  { step: 'rendering' | 'downloading' } | { step: 'failed'; errorCode: ErrorCode }
);

export interface ClipExport {
  /** Null while no export runs. */
  state: ExportState | null;
  /** Renders and downloads the file, and opens the share sheet with it. */
  start: (clip: ExportedClip) => void;
  cancel: () => void;
}

export function useClipExport(): ClipExport {
  const { downloadCache, errorReporter, shareService } = useServices();
  const { showError } = useToast();
  const [exportClip] = useExportClipMutation();
  const [state, setState] = useState<ExportState | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runExport(clip: ExportedClip, signal: AbortSignal) {
    setState({ clip, step: 'rendering' });
    const { url } = await exportClip(clip.request).unwrap();
    if (signal.aborted) return;

    setState({ clip, step: 'downloading' });
    const fileName = `${createUuid()}.gif`;
    const fileUri = await downloadCache.loadFile(url, fileName);
    if (!signal.aborted) {
      setState(null);
      await shareService.shareImage(fileUri).catch(showError);
    }
    downloadCache
      .deleteFile(fileName)
      .catch((error: unknown) => errorReporter.reportError('deleteExportedClip', error));
  }

  function start(clip: ExportedClip) {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    runExport(clip, signal).catch((error: unknown) => {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unknown') errorReporter.reportError('exportClip', error);
      if (!signal.aborted) setState({ clip, step: 'failed', errorCode });
    });
  }

  const cancel = useCallback(() => {
    controller.current?.abort();
    setState(null);
  }, []);

  return { state, start, cancel };
}
