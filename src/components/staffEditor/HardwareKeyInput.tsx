import { memo } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/**
 * Receives a hardware keyboard through a focused text field that is never seen, since React
 * Native has no key events on both platforms. Mounting it takes the focus.
 */
export const HardwareKeyInput = memo(function HardwareKeyInput({
  onKey,
}: {
  onKey: (key: string) => void;
}) {
  return (
    <View
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      style={styles.container}
    >
      <TextInput
        aria-label="Keyboard note entry"
        autoFocus
        showSoftInputOnFocus={false}
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        autoComplete="off"
        caretHidden
        contextMenuHidden
        disableKeyboardShortcuts
        disableFullscreenUI
        submitBehavior="submit"
        value=""
        // In fast typing an earlier key may not have been cleared yet, so only the last one is new.
        onChangeText={(text) => onKey(text.slice(-1))}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && onKey(nativeEvent.key)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
