import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

import type { Size } from '../src/components/hooks/useMeasuredSize';
import { MIN_TABLET_SIZE } from '../src/config/layout';

/** Returns the insets of a typical device of this size. */
function getInsets({ width, height }: Size): EdgeInsets {
  if (Math.min(width, height) >= MIN_TABLET_SIZE) return { top: 24, bottom: 20, left: 0, right: 0 };
  const hasNotch = Math.max(width, height) >= 800;
  if (!hasNotch) return { top: width > height ? 0 : 24, bottom: 0, left: 0, right: 0 };
  return width > height
    ? { top: 0, bottom: 21, left: 47, right: 47 }
    : { top: 47, bottom: 34, left: 0, right: 0 };
}

function measureBody() {
  const frame = {
    x: 0,
    y: 0,
    width: document.body.clientWidth,
    height: document.body.clientHeight,
  };
  return { frame, insets: getInsets(frame) };
}

/** Supplies the safe-area contexts that `SafeAreaProvider` supplies on a phone. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const [{ frame, insets }, setMetrics] = useState(measureBody);
  useEffect(() => {
    const observer = new ResizeObserver(() => setMetrics(measureBody()));
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
