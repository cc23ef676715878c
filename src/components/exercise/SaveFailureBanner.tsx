import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';

import { flushSaves } from '../../core/state/libraryThunks';
import { Banner } from '../controls/Banner';
import { Button } from '../controls/Button';
import { useAppDispatch, useAppSelector } from '../hooks/useRuntime';

export function SaveFailureBanner() {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => state.library.failedIds.length > 0);
  return (
    hasFailed && (
      <Banner
        icon={CircleAlertIcon}
        tone="fault"
        message="Your work could not be saved. It is kept while the app stays open. Is the storage full?"
      >
        <Button label="Retry" variant="link" onPress={() => void dispatch(flushSaves())} />
      </Banner>
    )
  );
}
