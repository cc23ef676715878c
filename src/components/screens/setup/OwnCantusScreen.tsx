import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { MAX_CANTUS_BAR_COUNT, MIN_CANTUS_BAR_COUNT } from '../../../config/limits';
import type { Note } from '../../../core/exercise/model';
import type { CantusValidation } from '../../../core/exercise/validateCantus';
import { validateDraft } from '../../../core/input/cantusDraft';
import type { Clef } from '../../../core/music/clef';
import { formatMode } from '../../../core/music/mode';
import { addArticle, capitalizeText } from '../../../core/text';
import { AppText } from '../../controls/AppText';
import { Banner } from '../../controls/Banner';
import { Button } from '../../controls/Button';
import { ChoiceControl, type ChoiceOption } from '../../controls/ChoiceControl';
import { commonStyles } from '../../controls/commonStyles';
import { Dialog } from '../../controls/Dialog';
import { IconButton } from '../../controls/IconButton';
import { HeaderTitle, ScreenFooter, ScreenFrame, ScreenHeader } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { RuleLinks } from '../../findings/RuleLinks';
import type { ScreenProps } from '../../navigation/routes';
import { HardwareKeyInput } from '../../staffEditor/HardwareKeyInput';
import { NoteButtons } from '../../staffEditor/NoteButtons';
import { ScrollingStaffEditor } from '../../staffEditor/ScrollingStaffEditor';
import { useCantusDraft } from './useCantusDraft';

const CLEF_OPTIONS: readonly ChoiceOption<Clef>[] = [
  { value: 'treble', label: 'Treble' },
  { value: 'treble8vb', label: 'Tenor' },
  { value: 'bass', label: 'Bass' },
];

function DraftStatus({
  notes,
  validation,
}: {
  notes: readonly Note[];
  validation: CantusValidation;
}) {
  if (validation.isValid) {
    return (
      <Banner
        icon={CircleCheckIcon}
        tone="success"
        message={`${capitalizeText(addArticle(formatMode(validation.cantus.mode)))} cantus of ${notes.length} bars, ready to use.`}
      />
    );
  }
  const instructions = `Tap the staff to write ${MIN_CANTUS_BAR_COUNT} to ${MAX_CANTUS_BAR_COUNT} whole notes. Start and end on D, E, F, G, A or C, and reach the last note by step from above.`;
  return (
    <Banner
      icon={InfoIcon}
      message={notes.length < MIN_CANTUS_BAR_COUNT ? instructions : validation.message}
    />
  );
}

export function OwnCantusScreen({ navigation }: ScreenProps<'OwnCantus'>) {
  const isFocused = useIsFocused();
  const [clef, setClef] = useState<Clef>('treble');
  const [pendingExit, setPendingExit] = useState<NavigationAction>();
  const { notes, score, editing, canUndo, canRedo, moveInHistory, handleCommand, handleKey } =
    useCantusDraft(clef);
  const validation = validateDraft(notes);

  // Using the cantus leaves by POP_TO; every other way out would discard it.
  usePreventRemove(notes.length > 0, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : setPendingExit(action),
  );

  function acceptCantus(): void {
    if (validation.isValid) {
      navigation.popTo('NewExercise', {
        cantus: validation.cantus,
        writtenCantus: validation.cantus,
      });
    }
  }

  return (
    <ScreenFrame>
      <ScreenHeader>
        <HeaderTitle title="Your own cantus" />
        <IconButton
          icon={Undo2Icon}
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => moveInHistory(-1)}
        />
        <IconButton
          icon={Redo2Icon}
          label="Redo"
          isDisabled={!canRedo}
          onPress={() => moveInHistory(1)}
        />
      </ScreenHeader>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={commonStyles.looseStack}
      >
        <ScrollingStaffEditor score={score} editing={editing} />
        <View style={[commonStyles.contentColumn, commonStyles.looseStack]}>
          <NoteButtons
            hasSelection={editing.selectedNote !== undefined}
            onCommand={handleCommand}
          />
          <DraftStatus notes={notes} validation={validation} />
          <ChoiceControl title="Clef" options={CLEF_OPTIONS} value={clef} onChange={setClef} />
          {editing.findings.length > 0 && (
            <Section title="Advice on the melody">
              <RuleLinks findings={editing.findings} />
            </Section>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Use this cantus"
          variant="primary"
          isLarge
          isDisabled={!validation.isValid}
          onPress={acceptCantus}
        />
      </ScreenFooter>
      {isFocused && !pendingExit && <HardwareKeyInput onKey={handleKey} />}
      {pendingExit && (
        <Dialog
          title="Discard this cantus?"
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => navigation.dispatch(pendingExit)}
          onCancel={() => setPendingExit(undefined)}
        >
          <AppText color="textSecondary">The notes that you have entered will be lost.</AppText>
        </Dialog>
      )}
    </ScreenFrame>
  );
}
