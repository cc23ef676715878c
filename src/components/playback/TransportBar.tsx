import SkipBackIcon from 'lucide-react-native/icons/skip-back';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSettings } from '../../core/state/librarySelectors';
import { IconButton } from '../controls/IconButton';
import { ToolButton } from '../controls/ToolButton';
import { useAppSelector, useRuntime } from '../hooks/useRuntime';
import { PlayButton } from './PlayButton';

interface TransportBarProps extends PropsWithChildren {
  onOpenOptions: () => void;
}

/** `children` are the screen's own tools, shown before the transport. */
export function TransportBar({ onOpenOptions, children }: TransportBarProps) {
  const { audioEngine } = useRuntime();
  const tempo = useAppSelector((state) => selectSettings(state).tempo);
  return (
    <View style={styles.bar}>
      {children}
      <View style={styles.transport}>
        <IconButton
          icon={SkipBackIcon}
          label="Previous bar"
          onPress={() => audioEngine.stepBar(-1)}
        />
        <PlayButton />
        <IconButton
          icon={SkipForwardIcon}
          label="Next bar"
          onPress={() => audioEngine.stepBar(1)}
        />
      </View>
      <ToolButton
        icon={SlidersHorizontalIcon}
        label={`${tempo} BPM`}
        accessibilityLabel={`Playback options, ${tempo} BPM`}
        onPress={onOpenOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  transport: { flexDirection: 'row', alignItems: 'center' },
});
