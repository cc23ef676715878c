import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { SCROLL_EVENT_INTERVAL_MS } from '../../config/editor';
import { STAFF_SPACES } from '../../config/layout';
import { SPACING } from '../../config/theme';
import { findTickX } from '../../core/engraving/hitTest';
import type { Score } from '../../core/engraving/score';
import { clampNumber } from '../../core/numbers';
import { Card } from '../controls/Card';
import { useMeasuredSize, type Size } from '../hooks/useMeasuredSize';
import { ClefArea } from '../score/SystemView';
import { EditableSystem } from './EditableSystem';
import type { StaffEditing } from './staffEditing';
import { useEditableLayout } from './useEditableLayout';
import { useReveal } from './useReveal';

const STAFF_SPACE = STAFF_SPACES.editor;

interface WrappedStaffEditorProps {
  score: Score;
  editing: StaffEditing;
}

function WrappedSystems({
  score,
  editing,
  viewport,
}: WrappedStaffEditorProps & { viewport: Size }) {
  const layout = useEditableLayout(
    score,
    editing.findings,
    (viewport.width - 2 * SPACING.gutter) / STAFF_SPACE,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  useReveal(editing.revealRequest, true, (tick, _, animated) => {
    const systemHeight = layout.staves.height * STAFF_SPACE + SPACING.gutter;
    const top =
      layout.systems.findIndex((system) => findTickX(system, tick) !== undefined) * systemHeight;
    const y = clampNumber(
      offsetRef.current,
      top + systemHeight + SPACING.gutter - viewport.height,
      top,
    );
    scrollViewRef.current?.scrollTo({ y, animated });
  });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="score-scroller"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      {layout.systems.map((system, index) => (
        <View key={index} style={styles.system}>
          <ClefArea layout={layout} staffSpace={STAFF_SPACE} />
          <EditableSystem
            layout={layout}
            system={system}
            staffSpace={STAFF_SPACE}
            editing={editing}
            getVisibleRange={() => ({ left: 0, right: system.width * STAFF_SPACE })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** A score that wraps into systems and scrolls vertically, for tablets. */
export function WrappedStaffEditor(props: WrappedStaffEditorProps) {
  const [viewport, handleLayout] = useMeasuredSize();
  return (
    <Card onLayout={handleLayout} style={styles.container}>
      {viewport.width > 0 && <WrappedSystems {...props} viewport={viewport} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { padding: SPACING.gutter, gap: SPACING.gutter },
  system: { flexDirection: 'row' },
});
