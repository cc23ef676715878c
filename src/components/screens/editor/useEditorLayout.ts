import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MIN_FULL_EDITOR_HEIGHT, MIN_TABLET_SIZE } from '../../../config/layout';
import { MAX_FONT_SCALES } from '../../../config/theme';

export type EditorLayout = 'phone' | 'compact' | 'landscape' | 'tabletPortrait' | 'tabletLandscape';

export function useEditorLayout(): EditorLayout {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  if (Math.min(width, height) >= MIN_TABLET_SIZE) {
    return width > height ? 'tabletLandscape' : 'tabletPortrait';
  }
  if (width > height) return 'landscape';
  return height < MIN_FULL_EDITOR_HEIGHT || fontScale > MAX_FONT_SCALES.display
    ? 'compact'
    : 'phone';
}
