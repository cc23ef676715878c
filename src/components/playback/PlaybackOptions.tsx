import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { INSTRUMENTS } from '../../config/settings';
import { SPACING } from '../../config/theme';
import { selectSettings } from '../../core/state/librarySelectors';
import { settingsActions } from '../../core/state/settingsSlice';
import type { Settings } from '../../core/storage/settings';
import { capitalizeText } from '../../core/text';
import { Banner } from '../controls/Banner';
import { ChoiceControl } from '../controls/ChoiceControl';
import { useAppDispatch, useAppSelector } from '../hooks/useRuntime';
import { TempoSlider } from './TempoSlider';

const SOUND_OPTIONS = [
  { value: 'strings', label: 'Strings' },
  { value: 'pure', label: 'Pure tone' },
] as const;
const PLAYS_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'cantus', label: 'Cantus only' },
  { value: 'line', label: 'My line only' },
] as const;
const EMPHASIS_OPTIONS = [
  { value: 'none', label: 'Neither' },
  { value: 'cantus', label: 'Cantus' },
  { value: 'line', label: 'My line' },
] as const;
const INSTRUMENT_OPTIONS = INSTRUMENTS.map((value) => ({ value, label: capitalizeText(value) }));

/** Edits the persisted playback settings, in the playback sheet and in Settings. */
export function PlaybackOptions() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const hasSaveFailed = useAppSelector((state) => state.settings.hasSaveFailed);
  const updateSettings = (changes: Partial<Settings>) =>
    dispatch(settingsActions.updateSettings(changes));

  // Choosing an instrument also leaves pure tone, in which the choice could not be heard.
  const renderInstruments = (title: string, key: 'lineInstrument' | 'cantusInstrument') => (
    <ChoiceControl
      title={title}
      variant="chips"
      options={INSTRUMENT_OPTIONS}
      value={settings.sound === 'pure' ? undefined : settings[key]}
      onChange={(instrument) => updateSettings({ [key]: instrument, sound: 'strings' })}
    />
  );

  return (
    <View style={styles.options}>
      {hasSaveFailed && (
        <Banner
          icon={CircleAlertIcon}
          tone="neutral"
          message="Your settings apply now, but could not be saved for next time."
        />
      )}
      <TempoSlider />
      <ChoiceControl
        title="Sound"
        options={SOUND_OPTIONS}
        value={settings.sound}
        onChange={(sound) => updateSettings({ sound })}
      />
      <ChoiceControl
        title="What plays"
        options={PLAYS_OPTIONS}
        value={settings.plays}
        onChange={(plays) => updateSettings({ plays })}
      />
      <ChoiceControl
        title="Bring forward"
        options={EMPHASIS_OPTIONS}
        value={settings.emphasize}
        onChange={(emphasize) => updateSettings({ emphasize })}
      />
      {renderInstruments('My line', 'lineInstrument')}
      {renderInstruments('Cantus', 'cantusInstrument')}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.medium } });
