import VolumeXIcon from 'lucide-react-native/icons/volume-x';

import { Banner } from '../controls/Banner';
import { usePlaybackState } from '../hooks/useRuntime';

export function SoundFailureBanner() {
  const hasFailed = usePlaybackState((state) => state.hasFailed);
  return (
    hasFailed && (
      <Banner
        icon={VolumeXIcon}
        tone="neutral"
        message="Sound is unavailable. Everything else still works. Play again to retry."
      />
    )
  );
}
