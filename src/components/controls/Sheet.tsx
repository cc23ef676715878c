import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH, TRANSITION_DURATION_MS } from '../../config/layout';
import { OPACITIES, RADII, SPACING } from '../../config/theme';
import { useStableCallback } from '../hooks/useStableCallback';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { IconButton } from './IconButton';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps, PropsWithChildren {
  title: string;
  action?: ReactNode;
  /** The share of the window's height that the sheet may take. */
  maxHeightShare?: number;
}

const ANIMATION = { duration: TRANSITION_DURATION_MS };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={OPACITIES.scrim}
      accessibilityLabel="Dismiss the sheet"
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function SheetModal({ isOpen, onClose, title, action, maxHeightShare = 1, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleDismiss = useStableCallback(() => {
    if (isOpen) onClose();
    return isOpen;
  });

  // Also runs once the sheet has opened, since the library ignores a dismissal before that.
  const dismissIfClosed = useStableCallback(() => {
    if (!isOpen) modalRef.current?.dismiss();
  });

  useEffect(() => modalRef.current?.present(), []);
  useEffect(() => dismissIfClosed(), [isOpen, dismissIfClosed]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleDismiss);
    return () => subscription.remove();
  }, [handleDismiss]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      onDismiss={handleDismiss}
      onChange={dismissIfClosed}
      topInset={insets.top}
      stackBehavior="push"
      maxDynamicContentSize={(frame.height - insets.top - SPACING.medium) * maxHeightShare}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (frame.width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="always">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.medium }]}
        >
          <View style={commonStyles.row}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {action}
            <IconButton icon={XIcon} label="Close" color="textSecondary" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet controlled by `isOpen`. Each opening mounts a new modal, because one that is
 * dismissed after it has closed by itself never presents again.
 */
export function Sheet(props: SheetProps) {
  const [{ wasOpen, openingCount }, setHistory] = useState({ wasOpen: false, openingCount: 0 });
  if (props.isOpen !== wasOpen) {
    setHistory({ wasOpen: props.isOpen, openingCount: openingCount + Number(props.isOpen) });
  }
  return openingCount > 0 && <SheetModal key={openingCount} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: SPACING.huge,
    height: SPACING.tiny,
    marginTop: SPACING.small,
    marginBottom: SPACING.tiny,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.gutter, gap: SPACING.medium },
  title: { flex: 1, paddingLeft: SPACING.tiny },
}));
