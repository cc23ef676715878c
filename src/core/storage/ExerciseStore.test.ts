import { buildExercise } from '../../../test/builders';
import { FakeFileSystem, PLATFORMS } from '../../../test/fakes/FakeFileSystem';
import { relaunchStore } from '../../../test/openTestEditor';
import { MAX_EXERCISE_FILE_BYTES } from '../../config/limits';
import { createRange } from '../collections';
import { createExercise } from '../exercise/exercise';
import { encodeExerciseFile } from './exerciseFile';
import { ExerciseStore } from './ExerciseStore';

const exercise = buildExercise({ species: 1, line: 'A4 | A4', title: 'Week 1' });
const editedExercise = { ...exercise, notes: exercise.notes.slice(0, 1) };
const text = JSON.stringify(exercise, null, 2);

describe.each(PLATFORMS)('ExerciseStore on %s', (platform) => {
  let fileSystem;
  let store;
  const listPaths = () => [...fileSystem.files.keys()].sort();

  beforeEach(async () => {
    fileSystem = new FakeFileSystem(platform);
    store = new ExerciseStore(fileSystem);
    await store.saveExercise(exercise);
  });

  describe('saving', () => {
    it('keeps one file, named after the title, over repeated saves', async () => {
      await store.saveExercise(editedExercise);

      expect(listPaths()).toEqual(['Week 1.json']);
    });

    it('ends with the last of two concurrent saves', async () => {
      await Promise.all([store.saveExercise(exercise), store.saveExercise(editedExercise)]);

      expect((await relaunchStore(fileSystem)).exercises).toEqual([editedExercise]);
    });

    it('numbers the file of a second exercise with the same title', async () => {
      await store.saveExercise(createExercise(exercise));

      expect(listPaths()).toEqual(['Week 1 2.json', 'Week 1.json']);
    });

    it('renames the file with the exercise', async () => {
      await store.saveExercise({ ...exercise, title: 'Übung <1> & "B♭" / #2' });

      expect(listPaths()).toEqual(['Übung 1 & B♭ 2.json']);
    });

    it('does not bring back a deleted exercise', async () => {
      await Promise.all([store.deleteExercise(exercise.id), store.saveExercise(editedExercise)]);

      expect(listPaths()).toEqual([]);
    });

    it('does not overwrite a file that another program has changed', async () => {
      const foreignBytes = Buffer.from('{ half-edited');
      fileSystem.putFile('Week 1.json', foreignBytes);

      await store.saveExercise(editedExercise);

      expect(await fileSystem.readFile('Week 1.json')).toBe(foreignBytes);
    });
  });

  describe('files that people have touched', () => {
    it('saves into a renamed file', async () => {
      await fileSystem.moveFile('Week 1.json', 'Homework.json');
      await store.loadExercises();

      await store.saveExercise(editedExercise);

      expect(listPaths()).toEqual(['Homework.json']);
    });

    it('keeps a copied file apart from its original', async () => {
      fileSystem.putFile('Week 1 copy.json', await fileSystem.readFile('Week 1.json'));
      await store.loadExercises();

      await store.saveExercise({
        ...store.listExercises().find(({ id }) => id !== exercise.id),
        notes: [],
      });

      expect(
        (await relaunchStore(fileSystem)).exercises.map(({ notes }) => notes.length).sort(),
      ).toEqual([0, 2]);
    });

    it.each([
      ['a byte order mark and CRLF', Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`)],
      ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ])('opens a file re-saved with %s', async (_, bytes) => {
      fileSystem.putFile('Week 1.json', new Uint8Array(bytes));

      expect((await relaunchStore(fileSystem)).exercises).toEqual([exercise]);
    });

    it('drops an exercise whose file is gone', async () => {
      await fileSystem.deleteFile('Week 1.json');

      await store.loadExercises();

      expect(store.listExercises()).toEqual([]);
    });

    it.each(['notes.txt', 'Week 1.json.bak', '._Week 1.json'])('leaves %s alone', async (name) => {
      fileSystem.putFile(name, Buffer.from('not an exercise'));

      await store.loadExercises();

      expect(listPaths()).toContain(name);
    });
  });

  describe('unreadable files', () => {
    const cases = [
      ['truncated', Buffer.from(text.slice(0, 80)), 'cut short'],
      ['empty', Buffer.from(''), 'empty'],
      ['invalid', Buffer.from(JSON.stringify({ ...exercise, species: 9 })), 'species'],
      ['oversized', Buffer.from(text.padEnd(MAX_EXERCISE_FILE_BYTES + 1)), '1 MB'],
      ['newer', Buffer.from(JSON.stringify({ ...exercise, schemaVersion: 2 })), 'newer version'],
      ['Latin-1', Buffer.from(text.replace('Week', 'Übung'), 'latin1'), 'UTF-8'],
    ];

    it.each(cases)('moves a %s file byte for byte', async (_, bytes) => {
      fileSystem.putFile('Bad.json', bytes);

      await store.loadExercises();

      expect(await fileSystem.readFile('set-aside/Bad.json')).toBe(bytes);
    });

    it.each(cases)('records why a %s file was moved', async (_, bytes, reason) => {
      fileSystem.putFile('Bad.json', bytes);

      const { quarantinedFiles } = await store.loadExercises();

      expect(quarantinedFiles).toMatchObject([
        { originalName: 'Bad.json', reason: expect.stringContaining(reason) },
      ]);
    });

    it('never overwrites an earlier quarantined file of the same name', async () => {
      for (const content of ['first', 'second']) {
        fileSystem.putFile('Bad.json', Buffer.from(content));
        await store.loadExercises();
      }

      expect((await fileSystem.listFiles('set-aside')).map(({ name }) => name)).toEqual([
        'Bad.json',
        'Bad 2.json',
      ]);
    });

    it('reports a failed read without moving the file', async () => {
      fileSystem.unreadablePaths.add('Week 1.json');

      expect(await relaunchStore(fileSystem)).toMatchObject({
        inaccessibleFileNames: ['Week 1.json'],
        quarantinedFiles: [],
      });
    });
  });

  describe('a large library', () => {
    beforeEach(() => {
      for (const number of createRange(1, 30)) {
        fileSystem.putFile(
          `${number}.json`,
          encodeExerciseFile(createExercise({ ...exercise, title: String(number) })),
        );
      }
    });

    it('delivers the newest files first', async () => {
      const freshStore = new ExerciseStore(fileSystem);
      const batches = [];

      await freshStore.loadExercises(() =>
        batches.push(freshStore.listExercises().map(({ title }) => Number(title))),
      );

      expect(batches[0].sort()).toEqual(createRange(19, 30));
    });

    it('re-reads only the changed file', async () => {
      await store.loadExercises();
      fileSystem.putFile('Week 1.json', encodeExerciseFile(editedExercise));
      fileSystem.readCount = 0;

      await store.loadExercises();

      expect(fileSystem.readCount).toBe(1);
    });
  });
});
