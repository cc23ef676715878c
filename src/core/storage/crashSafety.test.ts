import { buildExercise } from '../../../test/builders';
import { FAILURE_KINDS, FakeFileSystem, PLATFORMS } from '../../../test/fakes/FakeFileSystem';
import { relaunchStore } from '../../../test/openTestEditor';
import { createRange } from '../collections';
import { parseLine } from '../exercise/notation';
import { ExerciseStore } from './ExerciseStore';

const previous = {
  ...buildExercise({ species: 1, line: 'A4', title: 'Week 1' }),
  updatedAt: '2027-01-01T10:00:00.000Z',
};
const edited = { ...previous, notes: parseLine('A4 | D5'), updatedAt: '2027-01-01T10:00:01.000Z' };
const renamed = { ...edited, title: 'Week 2' };
const corruptBytes = Buffer.from('{"schemaVersion": 1, "ti');

/** More steps than any of the operations takes. */
const STEP_COUNTS = createRange(0, 7);

describe.each(PLATFORMS.flatMap((platform) => FAILURE_KINDS.map((kind) => [kind, platform])))(
  'a %s on %s',
  (kind, platform) => {
    async function runWithFailure(fileSystem, stepCount, operation) {
      fileSystem.injectFailure(kind, stepCount);
      await operation().catch(() => undefined);
      const { hasFailed } = fileSystem;
      fileSystem.clearFailure();
      return hasFailed;
    }

    async function interruptSave(next, stepCount) {
      const fileSystem = new FakeFileSystem(platform);
      const store = new ExerciseStore(fileSystem);
      await store.saveExercise(previous);
      const hasFailed = await runWithFailure(fileSystem, stepCount, () => store.saveExercise(next));
      return { fileSystem, store, hasFailed };
    }

    it('is injected at every step of the longest save', async () => {
      expect((await interruptSave(renamed, STEP_COUNTS.at(-1))).hasFailed).toBe(false);
    });

    describe.each(STEP_COUNTS)('after %i steps', (stepCount) => {
      it.each([
        ['an edit', edited],
        ['a rename', renamed],
      ])('of saving %s leaves one whole version', async (_, next) => {
        const { fileSystem } = await interruptSave(next, stepCount);

        expect([[previous], [next]]).toContainEqual((await relaunchStore(fileSystem)).exercises);
      });

      it('of a save leaves no other file after the relaunch', async () => {
        const { fileSystem } = await interruptSave(edited, stepCount);

        await relaunchStore(fileSystem);

        expect([...fileSystem.files.keys()]).toEqual(['Week 1.json']);
      });

      it('of recovering any interrupted save leaves one whole version', async () => {
        for (const saveStepCount of STEP_COUNTS) {
          const { fileSystem } = await interruptSave(edited, saveStepCount);
          await runWithFailure(fileSystem, stepCount, () => relaunchStore(fileSystem));

          expect([[previous], [edited]]).toContainEqual(
            (await relaunchStore(fileSystem)).exercises,
          );
        }
      });

      it('of retrying any interrupted save leaves one whole version', async () => {
        for (const saveStepCount of STEP_COUNTS) {
          const { fileSystem, store } = await interruptSave(edited, saveStepCount);
          await runWithFailure(fileSystem, stepCount, () => store.saveExercise(edited));

          expect([[previous], [edited]]).toContainEqual(
            (await relaunchStore(fileSystem)).exercises,
          );
        }
      });

      it('of quarantining leaves the file intact, with its record', async () => {
        const fileSystem = new FakeFileSystem(platform);
        fileSystem.putFile('Bad.json', corruptBytes);
        await runWithFailure(fileSystem, stepCount, () => relaunchStore(fileSystem));

        const { quarantinedFiles } = await relaunchStore(fileSystem);

        expect(quarantinedFiles).toMatchObject([
          { storedName: 'Bad.json', reason: expect.stringContaining('cut short') },
        ]);
        expect(await fileSystem.readFile('set-aside/Bad.json')).toBe(corruptBytes);
      });
    });
  },
);
