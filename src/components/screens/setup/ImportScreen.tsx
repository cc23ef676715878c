import FileXIcon from 'lucide-react-native/icons/file-x';

import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { ScrollScreen } from '../../controls/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ImportReview } from './ImportReview';
import { useImportFile } from './useImportFile';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { attempt } = route.params;
  const importFile = useImportFile();
  if (attempt.status === 'readable') return <ImportReview score={attempt.score} />;
  return (
    <ScrollScreen title="Import">
      <EmptyState
        icon={FileXIcon}
        title={`${attempt.fileName ? `“${attempt.fileName}”` : 'This file'} cannot be imported`}
        message={attempt.message}
      >
        <Button label="Choose another file" variant="primary" isLarge onPress={importFile} />
      </EmptyState>
    </ScrollScreen>
  );
}
