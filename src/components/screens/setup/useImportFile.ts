import { pickImport } from '../../../core/formats/import/pickImport';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a handler that opens the file picker and then the import screen. */
export function useImportFile(): () => void {
  const { filePicker } = useRuntime();
  const navigation = useAppNavigation();
  return () =>
    void pickImport(filePicker).then(
      (attempt) => attempt && navigation.navigate('Import', { attempt }),
    );
}
