import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { deviceEnvironment } from '../state/session/deviceEnvironment';

/** Returns true while the calling screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => deviceEnvironment.observeForeground(setIsForeground), []);
  return isFocused && isForeground;
}
