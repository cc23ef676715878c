import { buildExercise, getFinding } from '../../../test/builders';
import { ENCODER_DELAY_SECONDS, FakeAudioOutput } from '../../../test/fakes/FakeAudioOutput';
import { generateCantus } from '../../../test/generators';
import { DEFAULT_SETTINGS } from '../../config/settings';
import { formatCantus } from '../exercise/cantus';
import { getMidiNumber } from '../music/pitch';
import { findFix } from '../solver/findFix';
import { suggestHint } from '../solver/suggestHint';
import { AudioEngine } from './AudioEngine';
import { createFindingPassages, createHintPassage } from './passage';

let output;
let settings;
let engine;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const listPitches = (part) => output.listNotes(part).map(({ midiNumber }) => midiNumber);
const listOnsets = (part) =>
  output
    .listNotes(part)
    .map(({ startTime }, _, [first]) => Number((startTime - first.startTime).toFixed(3)));
const listSoundingNotes = () =>
  output.listNotes().filter(({ endTime }) => endTime > output.currentTime);

/** At the tempo of 120 used here, a bar lasts one second. */
async function playLine(notation, seconds) {
  engine.loadCounterpoint(buildExercise(notation));
  engine.startPlayback();
  await advanceSeconds(seconds);
}

const SIMPLE_LINE = { species: 1, line: 'A4 | D5 | C5' };

beforeEach(() => {
  jest.useFakeTimers();
  output = new FakeAudioOutput();
  settings = { ...DEFAULT_SETTINGS, tempo: 120 };
  engine = new AudioEngine(output, () => settings);
});

afterEach(() => jest.clearAllTimers());

describe('what sounds', () => {
  it('follows the spelled accidental, a courtesy natural included', async () => {
    await playLine({ species: 3, line: 'Bb4:q B4 C#5 C5' }, 2);

    expect(listPitches('line')).toEqual([70, 71, 73, 72]);
  });

  it('sounds tied notes once', async () => {
    await playLine({ species: 4, line: 'r:h A4 | ~A4 D5' }, 3);

    expect(listOnsets('line')).toEqual([0, 1]);
  });

  it('strikes a repeated note again', async () => {
    await playLine({ species: 2, line: 'A4:h A4' }, 2);

    expect(listOnsets('line')).toEqual([0, 0.5]);
  });

  it('leaves the cantus alone in unwritten bars', async () => {
    await playLine({ species: 1, line: 'A4' }, 1.5);

    expect(listSoundingNotes()).toMatchObject([{ part: 'cantus', midiNumber: 65 }]);
  });

  it('skips the silence at the start of a sample', async () => {
    await playLine(SIMPLE_LINE, 0.5);

    expect(output.listNotes('line')[0].sampleOffset).toBeCloseTo(ENCODER_DELAY_SECONDS);
  });

  it('starts a short note further into its sample', async () => {
    await playLine({ species: 3, line: 'A4:q' }, 0.5);

    expect(output.listNotes('line')[0].sampleOffset).toBeGreaterThan(ENCODER_DELAY_SECONDS + 0.05);
  });

  it('decodes only the samples that it needs', async () => {
    await playLine({ species: 1, line: 'A4' }, 0.5);

    expect(output.loadedSampleNames.sort()).toEqual(['cello_62', 'cello_66', 'violin_70']);
  });

  it('plays every note of a 32-bar line within the limits of the phone’s engine', async () => {
    const cantus = formatCantus(generateCantus(32, 0));
    await playLine({ species: 3, cantus, line: 'A4:q B4 C5 B4 |'.repeat(31) }, 33);

    expect(output.listNotes('line')).toHaveLength(124);
  });
});

describe('live changes', () => {
  it('acceptance check 9: muting and tempo apply without a restart, and the bar follows', async () => {
    await playLine(SIMPLE_LINE, 0.8);

    settings = { ...settings, plays: 'cantus', tempo: 60 };
    await advanceSeconds(2.7);

    expect(listPitches('line')).toEqual([69]);
    expect(listOnsets('cantus')).toEqual([0, 1, 3]);
    expect(engine.getState().bar).toBe(3);
  });

  it.each([
    [{ lineInstrument: 'horn' }, 'horn'],
    [{ sound: 'pure' }, 'sine'],
  ])('apply %o from the next note, in time', async (changes, timbre) => {
    await playLine(SIMPLE_LINE, 0.5);

    settings = { ...settings, ...changes };
    await advanceSeconds(1);

    expect(output.listNotes('line').map((note) => note.timbre)).toEqual(['violin', timbre]);
    expect(listOnsets('line')).toEqual([0, 1]);
  });

  it('include an edit to a later bar', async () => {
    await playLine(SIMPLE_LINE, 0.5);

    engine.loadCounterpoint(buildExercise({ species: 1, line: 'A4 | F5' }));
    await advanceSeconds(3);

    expect(listPitches('line')).toEqual([69, 77]);
  });
});

describe('the transport', () => {
  it('falls silent on pause', async () => {
    await playLine(SIMPLE_LINE, 0.95);

    engine.pausePlayback();

    expect(listSoundingNotes()).toEqual([]);
  });

  it('stops every source after a pause', async () => {
    await playLine(SIMPLE_LINE, 0.95);

    engine.pausePlayback();
    await advanceSeconds(1);

    expect(output.countRunningSources()).toBe(0);
  });

  it('sounds a held note again on resume', async () => {
    await playLine(SIMPLE_LINE, 1.5);
    engine.pausePlayback();

    engine.startPlayback();
    await advanceSeconds(3);

    expect(listPitches('line')).toEqual([69, 74, 74, 72]);
  });

  it('stops the old schedule when it restarts', async () => {
    await playLine(SIMPLE_LINE, 0.2);

    engine.startPlayback();
    engine.startPlayback();
    await advanceSeconds(0.2);

    expect(listSoundingNotes().map(({ part }) => part)).toEqual(['cantus', 'line']);
  });

  it('starts from the cued bar', async () => {
    engine.cueBar(3);

    await playLine(SIMPLE_LINE, 0.5);

    expect(listPitches('line')).toEqual([72]);
  });

  it('sounds one bar for each step', async () => {
    engine.loadCounterpoint(buildExercise(SIMPLE_LINE));

    for (const direction of [1, 1, -1]) {
      engine.stepBar(direction);
      await advanceSeconds(3);
    }

    expect(listPitches('line')).toEqual([69, 74, 69]);
  });

  it('returns to the start after the last bar', async () => {
    await playLine(SIMPLE_LINE, 12);

    expect(engine.getState()).toMatchObject({ status: 'stopped', bar: undefined });
  });

  it('reports an engine that fails during playback', async () => {
    await playLine(SIMPLE_LINE, 0.5);

    output.isSuspended = true;
    await advanceSeconds(1);

    expect(engine.getState()).toMatchObject({ status: 'paused', hasFailed: true });
  });

  it('pauses on an interruption', async () => {
    await playLine(SIMPLE_LINE, 1.5);

    output.interruptAudio();

    expect(engine.getState()).toMatchObject({ status: 'paused', bar: 2 });
  });
});

describe('excerpts', () => {
  it('sound a written note with its cantus note, even when the line is muted', async () => {
    settings = { ...settings, plays: 'cantus' };

    engine.previewNote(buildExercise(SIMPLE_LINE), 8);
    await advanceSeconds(2);

    expect(listPitches()).toEqual([65, 74]);
  });

  it('play a finding and then its fix', async () => {
    const exercise = buildExercise({ species: 1, line: 'D5 | C5 | B4' });
    const finding = getFinding(exercise, 'parallel-fifths');

    engine.playExcerpt(
      'finding',
      createFindingPassages(exercise, finding, findFix(exercise, finding)),
    );
    await advanceSeconds(6);

    expect(listPitches('line')).toEqual([72, 71, 72, 72]);
  });

  it('play the lead-in and the hinted note', async () => {
    const exercise = buildExercise(SIMPLE_LINE);
    const hint = suggestHint(exercise);

    engine.playExcerpt('hint', [createHintPassage(exercise, hint)]);
    await advanceSeconds(4);

    expect(listPitches('line')).toEqual([72, getMidiNumber(hint.note)]);
  });
});

describe.each(['resume', 'loadSample'])('when %s fails', (operation) => {
  beforeEach(async () => {
    output.failingOperation = operation;
    await playLine(SIMPLE_LINE, 0.5);
  });

  it('reports the failure', () => {
    expect(engine.getState().hasFailed).toBe(true);
  });

  it('tries again on the next Play', async () => {
    output.failingOperation = undefined;

    engine.startPlayback();
    await advanceSeconds(0.5);

    expect(engine.getState()).toMatchObject({ status: 'playing', hasFailed: false });
  });
});
