import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEMPO_LABEL_WIDTH } from '../../config/layout';
import { MAX_TEMPO, MIN_TEMPO } from '../../config/settings';
import { LARGE_CONTROL_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { selectSettings } from '../../core/state/librarySelectors';
import { settingsActions } from '../../core/state/settingsSlice';
import { AppText } from '../controls/AppText';
import { commonStyles } from '../controls/commonStyles';
import { useAppDispatch, useAppSelector } from '../hooks/useRuntime';
import { useColors } from '../hooks/useTheme';

export function TempoSlider() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const tempo = useAppSelector((state) => selectSettings(state).tempo);
  // A slider that is fed its own changes loops inside a sheet. It gets a new value, by remounting,
  // only when another slider has changed the tempo.
  const [slider, setSlider] = useState({ key: 0, initialTempo: tempo, reportedTempo: tempo });
  if (tempo !== slider.reportedTempo) {
    setSlider({ key: slider.key + 1, initialTempo: tempo, reportedTempo: tempo });
  }

  function handleChange(value: number): void {
    const reportedTempo = Math.round(value);
    setSlider((current) => ({ ...current, reportedTempo }));
    dispatch(settingsActions.updateSettings({ tempo: reportedTempo }));
  }

  return (
    <View style={[commonStyles.row, styles.row]}>
      <AppText variant="overline" color="textSecondary" isConstrained>
        Tempo
      </AppText>
      <Slider
        key={slider.key}
        aria-label="Tempo in half notes a minute"
        aria-valuemin={MIN_TEMPO}
        aria-valuemax={MAX_TEMPO}
        aria-valuenow={tempo}
        value={slider.initialTempo}
        minimumValue={MIN_TEMPO}
        maximumValue={MAX_TEMPO}
        step={1}
        tapToSeek
        onValueChange={handleChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <AppText variant="bodyStrong" isConstrained style={styles.value}>
        {tempo} BPM
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: LARGE_CONTROL_HEIGHT, paddingHorizontal: SPACING.tiny },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: TEMPO_LABEL_WIDTH, textAlign: 'right' },
});
