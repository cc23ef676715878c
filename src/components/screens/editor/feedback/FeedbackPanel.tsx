import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCROLL_EVENT_INTERVAL_MS } from '../../../../config/editor';
import { SPACING } from '../../../../config/theme';
import { clampNumber } from '../../../../core/numbers';
import { selectAssistance } from '../../../../core/state/editorSelectors';
import { commonStyles } from '../../../controls/commonStyles';
import { SaveFailureBanner } from '../../../exercise/SaveFailureBanner';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useAppSelector } from '../../../hooks/useRuntime';
import { SoundFailureBanner } from '../../../playback/SoundFailureBanner';
import { AssistanceCard } from './AssistanceCard';
import { FindingsLine } from './FindingsLine';
import { FindingsList } from './FindingsList';
import { NoticeToast } from './NoticeToast';
import { useFaultAnnouncements } from './useFaultAnnouncements';

interface FeedbackPanelProps {
  /** When given, the findings collapse to one line that calls this. */
  onOpenFindings?: () => void;
}

/** Everything that the Editor tells the student. It never changes the size of the score. */
export function FeedbackPanel({ onOpenFindings }: FeedbackPanelProps) {
  const assistance = useAppSelector(selectAssistance);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewport, handleLayout] = useMeasuredSize();
  useFaultAnnouncements();

  useEffect(() => {
    if (assistance) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [assistance]);

  function revealCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (assistance || viewport.height === 0) return;
    const y = clampNumber(
      offsetRef.current,
      layout.y + layout.height + SPACING.tiny - viewport.height,
      layout.y - SPACING.tiny,
    );
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <View onLayout={handleLayout} style={commonStyles.fill}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <SaveFailureBanner />
        <SoundFailureBanner />
        {assistance && <AssistanceCard assistance={assistance} />}
        {onOpenFindings ? (
          <FindingsLine onPress={onOpenFindings} />
        ) : (
          <FindingsList onExpandedLayout={revealCard} />
        )}
      </ScrollView>
      <NoticeToast />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
});
