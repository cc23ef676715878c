import { useRef, useState } from 'react';
import {
  Animated,
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { REVEAL_LEADING_SHARE, REVEAL_MARGIN, SCROLL_EVENT_INTERVAL_MS } from '../../config/editor';
import { CLEF_AREA_WIDTH } from '../../config/engraving';
import { STAFF_SPACES } from '../../config/layout';
import { BORDER_WIDTH, SPACING } from '../../config/theme';
import { getItem } from '../../core/collections';
import { findTickX } from '../../core/engraving/hitTest';
import type { Score } from '../../core/engraving/score';
import type { Counterpoint } from '../../core/exercise/model';
import { clampNumber } from '../../core/numbers';
import { commonStyles } from '../controls/commonStyles';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { createStylesHook } from '../hooks/useTheme';
import { ClefArea } from '../score/SystemView';
import { EditableSystem } from './EditableSystem';
import { OverviewStrip } from './OverviewStrip';
import type { StaffEditing } from './staffEditing';
import { useEditableLayout } from './useEditableLayout';
import { useReveal } from './useReveal';

interface ScrollingStaffEditorProps {
  score: Score;
  editing: StaffEditing;
  /** Shows the overview strip of this counterpoint above the score. */
  overview?: Counterpoint;
  /** Fills the parent's height, shrinking the staves if they would not fit. */
  fillsHeight?: boolean;
}

/** One system that scrolls sideways past pinned clefs. */
export function ScrollingStaffEditor({
  score,
  editing,
  overview,
  fillsHeight,
}: ScrollingStaffEditorProps) {
  const styles = useStyles();
  const layout = useEditableLayout(score, editing.findings);
  const system = getItem(layout.systems, 0);
  const [container, handleContainerLayout] = useMeasuredSize();
  const [{ width: viewportWidth }, handleViewportLayout] = useMeasuredSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [clefEdgeOpacity] = useState(() =>
    scrollX.interpolate({
      inputRange: [0, REVEAL_MARGIN],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  );

  const fittingStaffSpace =
    fillsHeight && container.height > 0 ? container.height / layout.staves.height : Infinity;
  const staffSpace = clampNumber(
    fittingStaffSpace,
    STAFF_SPACES.minimumEditor,
    STAFF_SPACES.editor,
  );
  const contentWidth = system.width * staffSpace + SPACING.medium;

  function scrollToOffset(x: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({
      x: clampNumber(x, 0, Math.max(0, contentWidth - viewportWidth)),
      animated,
    });
  }

  useReveal(editing.revealRequest, viewportWidth > 0, (firstTick, lastTick, isAnimated) => {
    const left = (findTickX(system, firstTick) ?? 0) * staffSpace;
    const right = (findTickX(system, lastTick) ?? 0) * staffSpace;
    const isVisible =
      left >= offsetRef.current + REVEAL_MARGIN &&
      right <= offsetRef.current + viewportWidth - REVEAL_MARGIN;
    const spareWidth = viewportWidth - (right - left);
    if (!isVisible) scrollToOffset(left - spareWidth * REVEAL_LEADING_SHARE, isAnimated);
  });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.x;
    scrollX.setValue(nativeEvent.contentOffset.x);
  }

  return (
    <>
      {overview && (
        <OverviewStrip
          counterpoint={overview}
          findings={editing.findings}
          scrollX={scrollX}
          viewportWidth={viewportWidth}
          contentWidth={contentWidth}
          onJump={(fraction) => scrollToOffset(fraction * contentWidth - viewportWidth / 2, false)}
        />
      )}
      <View
        onLayout={handleContainerLayout}
        style={[styles.container, fillsHeight && commonStyles.fill]}
      >
        <ClefArea layout={layout} staffSpace={staffSpace} />
        <ScrollView
          ref={scrollViewRef}
          testID="score-scroller"
          tabIndex={0}
          horizontal
          bounces={false}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={handleScroll}
          onLayout={handleViewportLayout}
          contentContainerStyle={{ width: contentWidth }}
        >
          <EditableSystem
            layout={layout}
            system={system}
            staffSpace={staffSpace}
            editing={editing}
            getVisibleRange={() => ({
              left: offsetRef.current,
              right: offsetRef.current + viewportWidth,
            })}
          />
        </ScrollView>
        <Animated.View
          style={[
            commonStyles.overlay,
            styles.clefEdge,
            { left: SPACING.small + CLEF_AREA_WIDTH * staffSpace, opacity: clefEdgeOpacity },
          ]}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Shows where the bars pass under the pinned clefs.
  clefEdge: {
    top: 0,
    bottom: 0,
    width: BORDER_WIDTH,
    backgroundColor: colors.border,
    boxShadow: `2px 0 5px ${colors.border}`,
  },
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.small,
    borderTopWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
