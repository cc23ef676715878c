import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../config/layout';
import { SPACING } from '../../config/theme';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  tightStack: { gap: SPACING.tiny },
  stack: { gap: SPACING.small },
  looseStack: { gap: SPACING.gutter },
  contentColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
