import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_DIALOG_WIDTH } from '../../config/layout';
import { OPACITIES, SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { commonStyles } from './commonStyles';

interface DialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

export function Dialog({
  title,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[commonStyles.center, styles.content]}
        >
          <Card style={styles.card}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
            <View style={commonStyles.wrappingRow}>
              <Button label="Cancel" onPress={onCancel} style={commonStyles.grow} />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isDisabled={isConfirmDisabled}
                onPress={onConfirm}
                style={commonStyles.grow}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: `rgba(0, 0, 0, ${OPACITIES.scrim})` },
  content: { flexGrow: 1, padding: SPACING.large },
  card: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, padding: SPACING.large, gap: SPACING.gutter },
});
