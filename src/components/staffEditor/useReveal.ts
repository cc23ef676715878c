import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getBarStartTick } from '../../core/music/duration';
import { useRuntime } from '../hooks/useRuntime';
import { useStableCallback } from '../hooks/useStableCallback';
import type { StaffEditing } from './staffEditing';

/**
 * Calls `revealTicks` for each new `request` once `isReady`, and for each bar that playback
 * reaches. Playback is followed through a subscription, without rendering.
 */
export function useReveal(
  request: StaffEditing['revealRequest'],
  isReady: boolean,
  revealTicks: (firstTick: number, lastTick: number, isAnimated: boolean) => void,
): void {
  const { audioEngine } = useRuntime();
  const isMotionReduced = useReducedMotion();
  const hasRevealedRef = useRef(false);
  const revealRange = useStableCallback((firstTick: number, lastTick: number) => {
    revealTicks(firstTick, lastTick, hasRevealedRef.current && !isMotionReduced);
    hasRevealedRef.current = true;
  });

  useEffect(() => {
    if (request && isReady) revealRange(request.tick, request.tick);
  }, [request, isReady, revealRange]);

  useEffect(() => {
    let revealedBar: number | undefined;
    return audioEngine.subscribeToState(() => {
      const { bar } = audioEngine.getState();
      if (bar !== undefined && bar !== revealedBar) {
        revealRange(getBarStartTick(bar), getBarStartTick(bar + 1) - 1);
      }
      revealedBar = bar;
    });
  }, [audioEngine, revealRange]);
}
