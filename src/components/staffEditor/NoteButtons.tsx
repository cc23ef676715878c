import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import DeleteIcon from 'lucide-react-native/icons/delete';
import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { STAFF_SPACES } from '../../config/layout';
import { LARGE_CONTROL_HEIGHT, RADII } from '../../config/theme';
import type { NoteCommand } from '../../core/input/noteInput';
import { DURATIONS, type Duration } from '../../core/music/duration';
import { capitalizeText } from '../../core/text';
import { AppText } from '../controls/AppText';
import { commonStyles } from '../controls/commonStyles';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { createStylesHook } from '../hooks/useTheme';
import { GlyphRow } from '../score/GlyphRow';

interface KeyButtonProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

function KeyButton({
  label,
  onPress,
  role = 'button',
  isChecked,
  isDisabled,
  children,
}: KeyButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[commonStyles.center, styles.key, isChecked && styles.checkedKey]}
    >
      {children}
    </Touchable>
  );
}

const SIGNS = [
  { sign: 'flat', glyphName: 'accidentalFlat' },
  { sign: 'natural', glyphName: 'accidentalNatural' },
  { sign: 'sharp', glyphName: 'accidentalSharp' },
] as const;

const STEP_COMMANDS = [
  { command: 'increment', label: 'Up a step', icon: ChevronUpIcon },
  { command: 'decrement', label: 'Down a step', icon: ChevronDownIcon },
  { command: 'delete', label: 'Delete note', icon: DeleteIcon },
] as const;

interface NoteButtonsProps {
  hasSelection: boolean;
  onCommand: (command: NoteCommand) => void;
}

/** The buttons that act on the selected note. */
export const NoteButtons = memo(function NoteButtons({
  hasSelection,
  onCommand,
}: NoteButtonsProps) {
  return (
    <View style={commonStyles.row}>
      {SIGNS.map(({ sign, glyphName }) => (
        <KeyButton
          key={sign}
          label={capitalizeText(sign)}
          isDisabled={!hasSelection}
          onPress={() => onCommand(sign)}
        >
          <GlyphRow names={[glyphName]} staffSpace={STAFF_SPACES.accidentalButton} />
        </KeyButton>
      ))}
      <View />
      {STEP_COMMANDS.map(({ command, label, icon }) => (
        <KeyButton
          key={command}
          label={label}
          isDisabled={!hasSelection}
          onPress={() => onCommand(command)}
        >
          <Icon icon={icon} />
        </KeyButton>
      ))}
    </View>
  );
});

const VALUE_GLYPH_NAMES = {
  whole: 'noteheadWhole',
  half: 'noteHalfUp',
  quarter: 'noteQuarterUp',
  eighth: 'note8thUp',
} as const;

interface ValueButtonsProps extends NoteButtonsProps {
  inputDuration: Duration;
  isTied: boolean;
  onDurationChange: (duration: Duration) => void;
}

/** Chooses the value of the next note, and ties the selected one. */
export function ValueButtons({
  inputDuration,
  isTied,
  hasSelection,
  onDurationChange,
  onCommand,
}: ValueButtonsProps) {
  return (
    <View style={commonStyles.row}>
      {DURATIONS.map((duration) => (
        <KeyButton
          key={duration}
          role="radio"
          label={`${capitalizeText(duration)} note`}
          isChecked={duration === inputDuration}
          onPress={() => onDurationChange(duration)}
        >
          <GlyphRow
            names={[VALUE_GLYPH_NAMES[duration]]}
            staffSpace={STAFF_SPACES.valueButton}
            color={duration === inputDuration ? 'onAccent' : 'text'}
          />
        </KeyButton>
      ))}
      <KeyButton
        role="switch"
        label="Tie"
        isChecked={isTied}
        isDisabled={!hasSelection}
        onPress={() => onCommand('toggleTie')}
      >
        <AppText variant="detailStrong" color={isTied ? 'onAccent' : 'text'} isConstrained>
          Tie
        </AppText>
      </KeyButton>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flex: 1,
    height: LARGE_CONTROL_HEIGHT,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  checkedKey: { backgroundColor: colors.accent },
}));
