import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { NOTICE_DURATION_MS } from '../../../../config/editor';
import { RADII, SPACING } from '../../../../config/theme';
import { editorActions } from '../../../../core/state/editorSlice';
import { AppText } from '../../../controls/AppText';
import { commonStyles } from '../../../controls/commonStyles';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRuntime';
import { createStylesHook } from '../../../hooks/useTheme';

/** Shows the editor's current notice for a moment, over the findings. */
export function NoticeToast() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.editor.notice);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(
      () => dispatch(editorActions.setNotice(undefined)),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return (
    notice && (
      <View style={[commonStyles.overlay, styles.toast]}>
        <AppText variant="detail" color="background" isConstrained>
          {notice.text}
        </AppText>
      </View>
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    top: SPACING.small,
    left: SPACING.gutter,
    right: SPACING.gutter,
    padding: SPACING.medium,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
  },
}));
