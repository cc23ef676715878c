import ArchiveIcon from 'lucide-react-native/icons/archive';
import InfoIcon from 'lucide-react-native/icons/info';

import { APP_NAME } from '../../../config/app';
import { selectSettings } from '../../../core/state/librarySelectors';
import { settingsActions } from '../../../core/state/settingsSlice';
import { formatCount } from '../../../core/text';
import { Card, ListCard } from '../../controls/Card';
import { Icon } from '../../controls/Icon';
import { ListRow } from '../../controls/ListRow';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { SwitchRow } from '../../controls/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { PlaybackOptions } from '../../playback/PlaybackOptions';

const SWITCHES = [
  {
    key: 'showLater',
    title: 'Show later-practice cautions',
    subtitle: 'Advice that teachers added after Fux',
  },
  {
    key: 'showFigures',
    title: 'Show interval figures',
    subtitle: 'The numbers between the staves',
  },
  { key: 'soundOnWrite', title: 'Sound notes as I write', subtitle: 'Each with its cantus note' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const quarantinedCount = useAppSelector((state) => state.library.quarantinedFiles.length);
  return (
    <ScrollScreen title="Settings">
      <Section title="Writing">
        <ListCard>
          {SWITCHES.map(({ key, title, subtitle }) => (
            <SwitchRow
              key={key}
              title={title}
              subtitle={subtitle}
              value={settings[key]}
              onChange={(value) => dispatch(settingsActions.updateSettings({ [key]: value }))}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Playback">
        <Card>
          <PlaybackOptions />
        </Card>
      </Section>
      <ListCard>
        {quarantinedCount > 0 && (
          <ListRow
            title="Set-aside files"
            subtitle={formatCount(quarantinedCount, 'file')}
            leading={<Icon icon={ArchiveIcon} color="accent" />}
            onPress={() => navigation.navigate('Quarantine')}
          />
        )}
        <ListRow
          title={`About ${APP_NAME}`}
          subtitle="Version, privacy, credits and licences"
          leading={<Icon icon={InfoIcon} color="accent" />}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
