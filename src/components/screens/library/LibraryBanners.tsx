import ArchiveIcon from 'lucide-react-native/icons/archive';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import XIcon from 'lucide-react-native/icons/x';

import { selectNewQuarantinedFileCount } from '../../../core/state/librarySelectors';
import { refreshLibrary } from '../../../core/state/libraryThunks';
import { settingsActions } from '../../../core/state/settingsSlice';
import { formatCount } from '../../../core/text';
import { Banner } from '../../controls/Banner';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { SaveFailureBanner } from '../../exercise/SaveFailureBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';

export function LibraryBanners() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const quarantinedCount = useAppSelector(selectNewQuarantinedFileCount);
  const inaccessibleCount = useAppSelector((state) => state.library.inaccessibleFileNames.length);
  const isUnavailable = useAppSelector((state) => state.library.status === 'unavailable');
  const retryButton = (
    <Button label="Retry" variant="link" onPress={() => void dispatch(refreshLibrary())} />
  );
  return (
    <>
      <SaveFailureBanner />
      {isUnavailable && (
        <Banner
          icon={HardDriveIcon}
          tone="neutral"
          message="Storage is unavailable, so this list may be out of date."
        >
          {retryButton}
        </Banner>
      )}
      {inaccessibleCount > 0 && (
        <Banner
          icon={HardDriveIcon}
          tone="neutral"
          message={`${formatCount(inaccessibleCount, 'file')} could not be opened just now.`}
        >
          {retryButton}
        </Banner>
      )}
      {quarantinedCount > 0 && (
        <Banner
          icon={ArchiveIcon}
          message={`${formatCount(quarantinedCount, 'unreadable file')} ${quarantinedCount === 1 ? 'was' : 'were'} set aside.`}
        >
          <Button
            label="View"
            accessibilityLabel="View set-aside files"
            variant="link"
            onPress={() => navigation.navigate('Quarantine')}
          />
          <IconButton
            icon={XIcon}
            label="Dismiss"
            color="textSecondary"
            onPress={() =>
              dispatch(
                settingsActions.updateSettings({ quarantineDismissedAt: new Date().toISOString() }),
              )
            }
          />
        </Banner>
      )}
    </>
  );
}
