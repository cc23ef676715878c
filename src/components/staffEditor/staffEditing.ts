import type { Edit } from '../../core/exercise/edits';
import type { Note } from '../../core/exercise/model';
import type { Duration } from '../../core/music/duration';
import type { Finding } from '../../core/rules/finding';
import type { SystemProps } from '../score/SystemView';

/** What a staff editor shows over its score, and where it sends input. */
export interface StaffEditing {
  readonly findings: readonly Finding[];
  readonly selectedNote: Note | undefined;
  readonly cursorTick: number | undefined;
  readonly inputDuration: Duration;
  /** Each new object scrolls its `tick` into view. */
  readonly revealRequest: { readonly tick: number } | undefined;
  /** The notes of a hint or a fix. */
  readonly suggestedNotes?: readonly Note[];
  /** The finding whose notes are joined by strokes. */
  readonly expandedFinding?: Finding;
  readonly onEdit: (edit: Edit) => void;
  readonly onSelectNote: (note: Note) => void;
  readonly onCantusPress?: () => void;
}

export interface EditableSystemProps extends SystemProps {
  editing: StaffEditing;
  /** Returns the part of the system that is on screen, in points. */
  getVisibleRange: () => { left: number; right: number };
}
