import { createExercise } from '../../../src/core/exercise/exercise';
import { getFuxSolution } from '../../../src/core/exercise/fuxSolutions';
import { exportMusicXml } from '../../../src/core/formats/export/exportMusicXml';
import type { AppDriver } from './AppDriver';

export const LESSON = /^For Thursday/;

export const createTapSteps =
  (...names: (string | RegExp)[]) =>
  (app: AppDriver) =>
    app.tapButtons(...names);

export const createCantusSteps = (keys: string) => async (app: AppDriver) => {
  await app.tapButtons('New exercise', 'Write your own');
  await app.page.getByLabel('Keyboard note entry').pressSequentially(keys);
};

export const createImportSteps = (editText: (text: string) => string) => (app: AppDriver) =>
  app.importFile(
    'Week 4.musicxml',
    editText(
      exportMusicXml(createExercise({ ...getFuxSolution('73'), title: 'Week 4, suspensions' })),
    ),
  );

export async function pauseInBarTwo(app: AppDriver): Promise<void> {
  await app.tapButtons(LESSON, 'Play');
  await app.page.getByTestId('highlight-bar-2').waitFor();
  await app.tapButtons('Pause');
}

/** Makes the search yield at once and never resume. Timers work again once axe is loaded. */
export async function stallSearch(app: AppDriver): Promise<void> {
  await app.createExercise(5);
  await app.page.evaluate(`{
    const [readClock, startTimer] = [Date.now, setTimeout];
    let skewMs = 0;
    Date.now = () => readClock() + (skewMs += 5);
    window.setTimeout = (callback, delayMs) => (delayMs === 0 && !window.axe ? 0 : startTimer(callback, delayMs));
  }`);
  await app.tapButtons('Finish my line');
}
