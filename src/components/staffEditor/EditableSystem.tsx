import { getSoundingNotes } from '../../core/exercise/note';
import { BarHighlight } from '../score/BarHighlight';
import { SystemView } from '../score/SystemView';
import { InputLayer } from './InputLayer';
import { PreviewNote } from './PreviewNote';
import type { EditableSystemProps } from './staffEditing';
import { Cursor, RelationStrokes, SelectionHighlight, StaffLabels } from './StaffUnderlays';

export function EditableSystem(props: EditableSystemProps) {
  const { layout, system, staffSpace } = props;
  const { cursorTick, selectedNote, expandedFinding, suggestedNotes } = props.editing;
  const systemProps = { layout, system, staffSpace };
  const showLabels =
    system === layout.systems[0] && getSoundingNotes(layout.score.line.notes).length === 0;
  const underlay = (
    <>
      <BarHighlight {...systemProps} />
      {cursorTick !== undefined && <Cursor {...systemProps} tick={cursorTick} />}
      {selectedNote && <SelectionHighlight {...systemProps} note={selectedNote} />}
      {expandedFinding && <RelationStrokes {...systemProps} finding={expandedFinding} />}
    </>
  );
  return (
    <SystemView {...systemProps} underlay={underlay}>
      {showLabels && <StaffLabels {...systemProps} />}
      {suggestedNotes?.map((note) => (
        <PreviewNote key={note.id} {...systemProps} note={note} isSuggestion />
      ))}
      <InputLayer {...props} />
    </SystemView>
  );
}
