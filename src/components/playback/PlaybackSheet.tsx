import { Sheet, type SheetControlProps } from '../controls/Sheet';
import { PlaybackOptions } from './PlaybackOptions';
import { PlayButton } from './PlayButton';
import { SoundFailureBanner } from './SoundFailureBanner';

export function PlaybackSheet(props: SheetControlProps) {
  return (
    <Sheet {...props} title="Playback" action={<PlayButton />}>
      <SoundFailureBanner />
      <PlaybackOptions />
    </Sheet>
  );
}
