import '../../scripts/hermes/hostGlobals';
import '../../src/core/device/polyfills';

import { strFromU8, strToU8, zipSync } from 'fflate';

import { loadEmbeddedFont } from '../../scripts/hermes/loadEmbeddedFont';
import { DEFAULT_SETTINGS } from '../../src/config/settings';
import { getItem } from '../../src/core/collections';
import { createExercise } from '../../src/core/exercise/exercise';
import { getFuxSolution } from '../../src/core/exercise/fuxSolutions';
import type { Exercise } from '../../src/core/exercise/model';
import { searchExercises } from '../../src/core/exercise/searchExercises';
import { Exporter, type ExportFormat } from '../../src/core/formats/Exporter';
import { importMusicXml } from '../../src/core/formats/import/importMusicXml';
import { checkExercise } from '../../src/core/rules/checkExercise';
import type { SharedFile } from '../../src/core/services';
import { suggestHint } from '../../src/core/solver/suggestHint';
import { ExerciseStore } from '../../src/core/storage/ExerciseStore';
import { buildExercise, formatLine, getRuleIds } from '../builders';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import { completeExercise } from '../generators';

const exercise = createExercise({ ...getFuxSolution('82'), title: 'Übung <1> & "B♭" / #2' });

async function exportBytes(format: ExportFormat): Promise<Uint8Array> {
  const files: SharedFile[] = [];
  const shareSheet = { shareFile: async (file: SharedFile) => String(files.push(file)) };
  await new Exporter(shareSheet, loadEmbeddedFont).exportExercise(exercise, {
    format,
    settings: DEFAULT_SETTINGS,
    includesFindings: true,
  });
  return getItem(files, 0).bytes;
}

function isSameExercise(other: Exercise): boolean {
  return other.title === exercise.title && formatLine(other.notes) === formatLine(exercise.notes);
}

const CHECKS: Record<string, () => boolean | Promise<boolean>> = {
  'checks a line': () =>
    getRuleIds(buildExercise({ species: 1, line: 'A4 | C5' })).includes('parallel-fifths'),
  'finishes a line': async () =>
    checkExercise(await completeExercise(buildExercise({ species: 5, line: '' }))).length === 0,
  'gives a hint': () =>
    suggestHint(buildExercise({ species: 4, line: 'r:h A4 | ~A4 D5' }))?.title ===
    'Hold D5 into bar 3',
  'exports a PDF': async () => strFromU8(await exportBytes('pdf'), true).startsWith('%PDF'),
  'exports a MuseScore file': async () =>
    strFromU8(await exportBytes('mscx')).includes('Übung &lt;1&gt;'),
  'exports and imports MusicXML': async () =>
    isSameExercise(importMusicXml(await exportBytes('musicxml')).exercise),
  'imports compressed MusicXML': async () => {
    const container = strToU8(
      '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>',
    );
    return isSameExercise(
      importMusicXml(
        zipSync({
          'META-INF/container.xml': container,
          'score.xml': await exportBytes('musicxml'),
        }),
      ).exercise,
    );
  },
  'saves, loads and finds an exercise': async () => {
    const fileSystem = new FakeFileSystem();
    await new ExerciseStore(fileSystem).saveExercise(exercise);
    const store = new ExerciseStore(fileSystem);
    await store.loadExercises();
    return isSameExercise(getItem(searchExercises(store.listExercises(), 'ubung'), 0));
  },
};

async function runChecks(): Promise<void> {
  let failedCount = 0;
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      if (!(await runCheck())) throw new Error('the result is wrong');
    } catch (error) {
      failedCount++;
      console.log(`FAILED ${name}: ${error instanceof Error ? error.stack : error}`);
    }
  }
  console.log(`Hermes: ${Object.keys(CHECKS).length - failedCount} passed, ${failedCount} failed`);
}

void runChecks();
