import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatCantus, getCantus } from '../src/core/exercise/cantus';
import { createExercise, formatSetup } from '../src/core/exercise/exercise';
import { listFuxSolutions } from '../src/core/exercise/fuxSolutions';
import type { Exercise } from '../src/core/exercise/model';
import { exportMuseScore } from '../src/core/formats/export/exportMuseScore';
import { exportMusicXml } from '../src/core/formats/export/exportMusicXml';
import { importMusicXml } from '../src/core/formats/import/importMusicXml';
import { formatLine } from '../test/builders';

// Exports Fux's solutions in both text formats, has MuseScore 3 re-save each as MusicXML, and
// checks that importing the result gives the same music. Needs `musescore3` on PATH.

const EXPORTERS = { musicxml: exportMusicXml, mscx: exportMuseScore };
const TITLE = 'Übung <1> & "B♭" / #2';

function summarizeExercise(exercise: Exercise): string[] {
  return [
    exercise.title,
    formatSetup(exercise),
    formatCantus(getCantus(exercise)),
    formatLine(exercise.notes),
  ];
}

const workDirectory = mkdtempSync(path.join(tmpdir(), 'cambiata-musescore-'));
try {
  const conversions = listFuxSolutions().flatMap((solution) =>
    Object.entries(EXPORTERS).map(([extension, exportText]) => {
      const exercise = createExercise({ ...solution, title: TITLE });
      const inputPath = path.join(workDirectory, `${solution.figure}.${extension}`);
      writeFileSync(inputPath, exportText(exercise));
      return { exercise, job: { in: inputPath, out: `${inputPath}.mxl` } };
    }),
  );

  const jobPath = path.join(workDirectory, 'job.json');
  writeFileSync(jobPath, JSON.stringify(conversions.map(({ job }) => job)));
  execFileSync('musescore3', ['-j', jobPath], {
    env: { ...process.env, QT_QPA_PLATFORM: 'offscreen' },
    stdio: 'pipe',
  });

  for (const { exercise, job } of conversions) {
    assert.deepEqual(
      summarizeExercise(importMusicXml(readFileSync(job.out)).exercise),
      summarizeExercise(exercise),
    );
  }
  console.log(`MuseScore: ${conversions.length} passed, 0 failed`);
} finally {
  rmSync(workDirectory, { recursive: true });
}
