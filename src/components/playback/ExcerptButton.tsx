import PlayIcon from 'lucide-react-native/icons/play';
import SquareIcon from 'lucide-react-native/icons/square';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Passage } from '../../core/playback/passage';
import { Button } from '../controls/Button';
import { usePlaybackState, useRuntime } from '../hooks/useRuntime';

interface ExcerptButtonProps {
  excerptId: string;
  label: 'Listen' | 'Hear it';
  /** Tells a screen reader which of several excerpts this is. */
  subject?: string;
  createPassages: () => Passage[];
  style?: StyleProp<ViewStyle>;
}

/** Plays an excerpt, and stops it when pressed again. */
export function ExcerptButton({
  excerptId,
  label,
  subject,
  createPassages,
  style,
}: ExcerptButtonProps) {
  const { audioEngine } = useRuntime();
  const isSounding = usePlaybackState((state) => state.excerptId === excerptId);
  if (isSounding) {
    return (
      <Button
        label="Stop"
        icon={SquareIcon}
        isIconFilled
        onPress={() => audioEngine.pausePlayback()}
        style={style}
      />
    );
  }
  return (
    <Button
      label={label}
      accessibilityLabel={subject && `${label}: ${subject}`}
      icon={label === 'Listen' ? PlayIcon : Volume2Icon}
      isIconFilled={label === 'Listen'}
      onPress={() => audioEngine.playExcerpt(excerptId, createPassages())}
      style={style}
    />
  );
}
