import { createRange, getItem } from '../src/core/collections';
import { createExercise, type ExerciseDraft } from '../src/core/exercise/exercise';
import {
  findFuxSolution,
  getFuxSolution,
  listFuxSolutions,
} from '../src/core/exercise/fuxSolutions';
import { parseCounterpoint } from '../src/core/exercise/notation';
import { createNote } from '../src/core/exercise/note';
import { deriveCourse } from '../src/core/learning/course';
import type { FileSystem } from '../src/core/services';
import { completeLine } from '../src/core/solver/completeLine';
import { encodeExerciseFile } from '../src/core/storage/exerciseFile';
import { ExerciseStore } from '../src/core/storage/ExerciseStore';

const MS_PER_HOUR = 3_600_000;
const LARGE_LIBRARY_SIZE = 300;

async function solveCourse(cellCount: number): Promise<ExerciseDraft[]> {
  const drafts: ExerciseDraft[] = [];
  for (const cell of deriveCourse([], true).slice(0, cellCount)) {
    const result = await completeLine({ ...cell, notes: [] });
    const solvedNotes =
      result.status === 'completed' ? result.notes.map((note) => createNote(note)) : [];
    // Fux's own lines have cautions, which gives the course both kinds of finished cell.
    const fuxNotes = drafts.length % 3 === 2 ? findFuxSolution(cell)?.notes : undefined;
    drafts.push({ ...cell, notes: fuxNotes ?? solvedNotes });
  }
  return drafts.reverse();
}

function listFewDrafts(): ExerciseDraft[] {
  const florid = getFuxSolution('82');
  return [
    {
      title: 'For Thursday’s lesson',
      ...parseCounterpoint({
        species: 2,
        line: 'A4:h D5 | A4 B4 | C5 G4 | A4 D5 | B4 G4 | A4 B4 | C5 A4 | D5 B4 | C5 A4',
      }),
    },
    { ...getFuxSolution('37'), title: 'Phrygian, below' },
    { ...florid, title: 'Florid sketch', notes: florid.notes.filter(({ bar }) => bar <= 8) },
    {
      title: 'Aeolian, above',
      ...parseCounterpoint({
        species: 1,
        mode: 'aeolian',
        line: 'E4 | A4 | G4 | F4 | C5 | B4 | A4 | G4 | B4 | A4 | G#4 | A4',
      }),
    },
    {
      ...getFuxSolution('74'),
      title:
        'Suspensions for the second-year harmony and counterpoint seminar, revised after Tuesday’s tutorial',
    },
  ];
}

const DEMO_LIBRARIES: Record<string, () => ExerciseDraft[] | Promise<ExerciseDraft[]>> = {
  few: listFewDrafts,
  damaged: listFewDrafts,
  many: () =>
    createRange(1, LARGE_LIBRARY_SIZE).map((number) => ({
      ...getItem(listFuxSolutions(), number % listFuxSolutions().length),
      title: `Study ${number}`,
    })),
  course: () => solveCourse(16),
  finished: () => solveCourse(Infinity),
};

/** Fills an empty library with the demo data of `name`, as in `?demo=few`. */
export async function installDemoLibrary(
  name: string | null,
  fileSystem: FileSystem,
): Promise<void> {
  const listDrafts = DEMO_LIBRARIES[name ?? ''];
  if (!listDrafts || (await fileSystem.listFiles('')).length > 0) return;
  const store = new ExerciseStore(fileSystem);
  const exercises = (await listDrafts()).map((draft, index) => ({
    ...createExercise(draft),
    updatedAt: new Date(Date.now() - (0.04 + index * 47) * MS_PER_HOUR).toISOString(),
  }));
  for (const exercise of exercises.reverse()) await store.saveExercise(exercise);

  if (name !== 'damaged') return;
  await fileSystem.writeFile(
    'Week 3.json',
    encodeExerciseFile(getItem(exercises, 0)).slice(0, 200),
  );
  await fileSystem.writeFile(
    'From my tablet.json',
    new TextEncoder().encode('{"schemaVersion": 2}'),
  );
}
