import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SystemLayer } from './systemInterface/SystemLayer';

// public/systemBars.css has the same breakpoint.
const MIN_NOTCHED_PHONE_HEIGHT = 750;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function PreviewPhone({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height < MIN_NOTCHED_PHONE_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <SystemLayer statusBarHeight={insets.top} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
