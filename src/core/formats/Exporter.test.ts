import { buildExercise } from '../../../test/builders';
import { FakeShareSheet, loadFontFromDisk } from '../../../test/fakes/createFakeServices';
import { DEFAULT_SETTINGS } from '../../config/settings';
import { Exporter } from './Exporter';

const exercise = buildExercise({ species: 1, line: 'A4', title: 'Übung <1> & "B♭" / #2' });

describe('Exporter', () => {
  it.each([
    ['pdf', '%PDF'],
    ['musicxml', '<score-partwise'],
    ['mscx', '<museScore'],
  ])('shares a %s file under a readable name', async (format, signature) => {
    const shareSheet = new FakeShareSheet();

    await new Exporter(shareSheet, loadFontFromDisk).exportExercise(exercise, {
      format,
      settings: DEFAULT_SETTINGS,
      includesFindings: false,
    });

    const [{ name, bytes }] = shareSheet.sharedFiles;
    expect(name).toBe(`Übung 1 & B♭ 2.${format}`);
    expect(Buffer.from(bytes).toString()).toContain(signature);
  });
});
