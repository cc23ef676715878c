import { format as formatDate } from 'date-fns/format';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import FileXIcon from 'lucide-react-native/icons/file-x';
import { View } from 'react-native';

import { APP_NAME } from '../../../config/app';
import { QUARANTINE_DIRECTORY } from '../../../config/storage';
import { AppText } from '../../controls/AppText';
import { Card } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { EmptyState } from '../../controls/EmptyState';
import { Icon } from '../../controls/Icon';
import { ScrollScreen } from '../../controls/Screen';
import { useAppSelector } from '../../hooks/useRuntime';

export function QuarantineScreen() {
  const files = useAppSelector((state) => state.library.quarantinedFiles);
  return (
    <ScrollScreen title="Set-aside files">
      {files.length === 0 ? (
        <EmptyState
          icon={ArchiveIcon}
          title="Nothing is set aside"
          message="If a saved file cannot be read, it is kept unchanged and listed here."
        />
      ) : (
        <AppText color="textSecondary">
          These files could not be read as exercises. They are kept unchanged in the “
          {QUARANTINE_DIRECTORY}” folder, under {APP_NAME} in your device’s file browser.
        </AppText>
      )}
      {files.map(({ storedName, originalName, reason, setAsideAt }) => (
        <Card key={storedName}>
          <View style={commonStyles.row}>
            <Icon icon={FileXIcon} size="medium" color="textSecondary" />
            <AppText variant="bodyStrong" style={commonStyles.fill}>
              {originalName}
            </AppText>
          </View>
          <AppText variant="detail">{reason}</AppText>
          <AppText variant="footnote" color="textSecondary">
            Set aside on {formatDate(setAsideAt, "d MMMM yyyy 'at' HH:mm")}
            {storedName !== originalName && ` as “${storedName}”`}
          </AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
