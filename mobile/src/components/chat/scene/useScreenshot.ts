import { useRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';

function waitForNextFrame(): Promise<number> {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

/** Shares a picture of the view that has `viewRef`, with whatever it renders while `isSharing`. */
export function useScreenshot() {
  const { shareService, hapticsService } = useServices();
  const viewRef = useRef<View>(null);

  const task = useTask(async () => {
    hapticsService.playHaptic('light');
    // React commits `isSharing` in the first frame, and the native views mount in the second.
    await waitForNextFrame();
    await waitForNextFrame();
    await shareService.shareImage(await captureRef(viewRef, { format: 'png' }));
  });

  return { viewRef, shareScreenshot: task.run, isSharing: task.isRunning };
}
