import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileCodeIcon from 'lucide-react-native/icons/file-code';
import FileMusicIcon from 'lucide-react-native/icons/file-music';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { Exercise } from '../../../core/exercise/model';
import type { ExportFormat } from '../../../core/formats/Exporter';
import { selectSettings } from '../../../core/state/librarySelectors';
import { yieldToEventLoop } from '../../../core/yieldToEventLoop';
import { Banner } from '../../controls/Banner';
import { ListCard } from '../../controls/Card';
import { Icon } from '../../controls/Icon';
import { ListRow, RowContent } from '../../controls/ListRow';
import { Sheet, type SheetControlProps } from '../../controls/Sheet';
import { Spinner } from '../../controls/Spinner';
import { SwitchRow } from '../../controls/SwitchRow';
import { useAppSelector, useRuntime } from '../../hooks/useRuntime';

const FORMATS = [
  {
    format: 'pdf',
    title: 'PDF',
    subtitle: 'An engraved page to print or hand in',
    icon: FileTextIcon,
  },
  {
    format: 'musicxml',
    title: 'MusicXML',
    subtitle: 'For any notation program',
    icon: FileCodeIcon,
  },
  {
    format: 'mscx',
    title: 'MuseScore',
    subtitle: 'A score for MuseScore 3 and 4',
    icon: FileMusicIcon,
  },
] as const;

function ExportOptions({ exercise }: { exercise: Exercise }) {
  const { exporter } = useRuntime();
  const settings = useAppSelector(selectSettings);
  const [includesFindings, setIncludesFindings] = useState(false);
  const [workingFormat, setWorkingFormat] = useState<ExportFormat>();
  const [hasFailed, setHasFailed] = useState(false);

  async function exportFile(format: ExportFormat): Promise<void> {
    setWorkingFormat(format);
    setHasFailed(false);
    try {
      await yieldToEventLoop();
      await exporter.exportExercise(exercise, { format, settings, includesFindings });
    } catch {
      setHasFailed(true);
    } finally {
      setWorkingFormat(undefined);
    }
  }

  return (
    <>
      {hasFailed && (
        <Banner icon={CircleAlertIcon} tone="fault" message="Export failed; try again" />
      )}
      <ListCard>
        {FORMATS.map(({ format, title, subtitle, icon }) => {
          const row = { title, leading: <Icon icon={icon} color="accent" /> };
          return format === workingFormat ? (
            <RowContent
              key={format}
              {...row}
              subtitle="Preparing the file…"
              trailing={<Spinner label="Exporting" />}
            />
          ) : (
            <ListRow
              key={format}
              {...row}
              subtitle={subtitle}
              trailing={<Icon icon={ShareIcon} size="medium" color="textSecondary" />}
              isDisabled={workingFormat !== undefined}
              onPress={() => void exportFile(format)}
            />
          );
        })}
      </ListCard>
      <ListCard>
        <SwitchRow
          title="Add findings to the PDF"
          subtitle="Numbered marks, each with its explanation"
          value={includesFindings}
          onChange={setIncludesFindings}
        />
      </ListCard>
    </>
  );
}

export function ExportSheet({
  exercise,
  ...sheetProps
}: SheetControlProps & { exercise: Exercise }) {
  return (
    <Sheet {...sheetProps} title="Export">
      <ExportOptions exercise={exercise} />
    </Sheet>
  );
}
