import { MAX_IMPORT_FILE_BYTES } from '../../../src/config/limits';
import { ALL_SPECIES } from '../../../src/core/exercise/model';
import { formatSpecies } from '../../../src/core/exercise/species';
import type { AppDriver } from './AppDriver';
import {
  createCantusSteps,
  createImportSteps,
  createTapSteps,
  LESSON,
  pauseInBarTwo,
  stallSearch,
} from './stateSteps';

export interface AppScreenState {
  readonly name: string;
  /** Demo data and injected faults; see dev/. */
  readonly query?: string;
  /** Also captured on a small phone, in landscape and on a tablet. */
  readonly isMain?: boolean;
  readonly logsError?: boolean;
  readonly reachState?: (app: AppDriver) => Promise<unknown>;
  /** A text that is on screen once the state is reached. */
  readonly text: string | RegExp;
}

const FEW = 'demo=few';
const FLORID = /^Florid sketch/;
const LESSON_MENU = /^Actions for For Thursday/;

export const APP_STATES: readonly AppScreenState[] = [
  { name: 'library-loading', query: 'stall=storage', text: 'Library' },
  { name: 'library-empty', isMain: true, text: 'No exercises yet' },
  { name: 'library-few', isMain: true, query: FEW, text: 'Florid sketch' },
  { name: 'library-many', query: 'demo=many', text: 'Study 2' },
  {
    name: 'library-no-match',
    query: 'demo=course',
    reachState: (app) => app.page.getByLabel('Search exercises').fill('fugue'),
    text: 'No match',
  },
  {
    name: 'library-row-menu',
    query: FEW,
    reachState: createTapSteps(LESSON_MENU),
    text: 'Duplicate',
  },
  {
    name: 'library-rename',
    query: FEW,
    reachState: createTapSteps(LESSON_MENU, 'Rename'),
    text: 'Rename exercise',
  },
  {
    name: 'library-delete',
    query: FEW,
    reachState: createTapSteps(LESSON_MENU, 'Delete'),
    text: 'Delete this exercise?',
  },
  { name: 'library-set-aside-banner', query: 'demo=damaged', text: 'were set aside' },
  {
    name: 'library-set-aside-list',
    query: 'demo=damaged',
    reachState: createTapSteps('View set-aside files'),
    text: 'Week 3.json',
  },
  { name: 'library-storage-unavailable', query: 'fail=storage', text: 'Storage is unavailable' },
  {
    name: 'setup-default',
    isMain: true,
    reachState: createTapSteps('New exercise'),
    text: 'Cantus firmus',
  },
  { name: 'setup-own-cantus-empty', reachState: createCantusSteps(''), text: 'Tap the staff' },
  {
    name: 'setup-own-cantus-invalid',
    reachState: createCantusSteps('dfbagfd'),
    text: 'by step from above, so',
  },
  {
    name: 'setup-own-cantus-valid',
    isMain: true,
    reachState: createCantusSteps('acbdedcba'),
    text: 'ready to use',
  },
  {
    name: 'setup-import-review',
    reachState: createImportSteps((text) => text.replaceAll('<fifths>0', '<fifths>-1')),
    text: 'transposed',
  },
  {
    name: 'setup-import-refused-meter',
    reachState: createImportSteps((text) => text.replace('<beats>2', '<beats>3')),
    text: '3/2 time signature',
  },
  {
    name: 'setup-import-refused-dot',
    reachState: createImportSteps((text) => text.replace('<accidental>', '<dot/><accidental>')),
    text: 'dotted note',
  },
  {
    name: 'setup-import-refused-tuplet',
    reachState: createImportSteps((text) =>
      text.replace('<accidental>', '<time-modification/><accidental>'),
    ),
    text: 'tuplet',
  },
  {
    name: 'setup-import-refused-voices',
    reachState: createImportSteps((text) => text.replace(/<part id="P2">.*<\/part>/s, '$&$&')),
    text: 'third voice',
  },
  {
    name: 'setup-import-refused-several',
    reachState: createImportSteps((text) =>
      text.replace('</measure>', '<barline><bar-style>light-light</bar-style></barline>$&'),
    ),
    text: 'several exercises',
  },
  {
    name: 'setup-import-refused-size',
    reachState: createImportSteps((text) => text.padEnd(MAX_IMPORT_FILE_BYTES + 1)),
    text: 'limit of 5 MB',
  },
  {
    name: 'setup-import-refused-type',
    reachState: createImportSteps(() => '%PDF-1.7'),
    text: 'not MusicXML',
  },
  {
    name: 'editor-first-use',
    isMain: true,
    reachState: (app) => app.createExercise(1),
    text: 'Tap the staff to write your first note',
  },
  {
    name: 'editor-no-findings',
    isMain: true,
    reachState: async (app) =>
      (await app.createExercise(3, 'lydian', 'below')).writeLine('F3:q E3 D3 C3 | Bb2'),
    text: 'No findings so far',
  },
  {
    name: 'editor-fault',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(LESSON),
    text: 'Parallel fifths on downbeats',
  },
  {
    name: 'editor-caution-expanded',
    query: FEW,
    reachState: createTapSteps(LESSON, /^Caution: Leap not recovered/),
    text: 'the ear expects',
  },
  {
    name: 'editor-florid',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(FLORID),
    text: 'Tie',
  },
  {
    name: 'editor-hint',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(FLORID, 'Hint'),
    text: 'Write it',
  },
  { name: 'editor-searching', reachState: stallSearch, text: 'Looking for an ending' },
  {
    name: 'editor-finished',
    query: FEW,
    reachState: createTapSteps(FLORID, 'Finish my line'),
    text: 'Another ending',
  },
  {
    name: 'editor-no-completion',
    query: FEW,
    reachState: createTapSteps(LESSON, 'Finish my line'),
    text: 'No valid completion',
  },
  {
    name: 'editor-complete-with-cautions',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(/^Phrygian, below/),
    text: 'Complete, with no faults',
  },
  {
    name: 'editor-flawless',
    query: FEW,
    reachState: createTapSteps(/^Aeolian, above/),
    text: 'Not one fault',
  },
  {
    name: 'editor-menu',
    query: FEW,
    reachState: createTapSteps(LESSON, 'More actions'),
    text: 'Clear from here',
  },
  {
    name: 'editor-save-failed',
    query: 'fail=save',
    reachState: (app) => app.createExercise(4, 'ionian', 'below'),
    text: 'could not be saved',
  },
  {
    name: 'sound-loading',
    query: `${FEW}&stall=sound`,
    reachState: createTapSteps(LESSON, 'Play'),
    text: 'Tempo',
  },
  {
    name: 'sound-playing',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(/^Suspensions/, 'Play'),
    text: 'Tempo',
  },
  { name: 'sound-paused', query: FEW, reachState: pauseInBarTwo, text: 'Hint' },
  {
    name: 'sound-unavailable',
    query: `${FEW}&fail=sound`,
    reachState: createTapSteps(FLORID, 'Play'),
    text: 'Sound is unavailable',
  },
  {
    name: 'sheet-playback',
    isMain: true,
    query: FEW,
    reachState: createTapSteps(LESSON, /^Playback options/),
    text: 'What plays',
  },
  {
    name: 'sheet-export',
    query: FEW,
    reachState: createTapSteps(LESSON, 'Export'),
    text: 'MuseScore 3 and 4',
  },
  {
    name: 'sheet-export-working',
    query: `${FEW}&stall=export`,
    reachState: createTapSteps(LESSON, 'Export', /^PDF/),
    text: 'Preparing the file',
  },
  {
    name: 'sheet-export-failed',
    query: `${FEW}&fail=export`,
    reachState: createTapSteps(LESSON, 'Export', /^MusicXML/),
    text: 'Export failed; try again',
  },
  { name: 'guide-index', reachState: createTapSteps('Guides'), text: 'Start here' },
  {
    name: 'guide-basics',
    reachState: createTapSteps('Guides', /^Basics/),
    text: 'Before you begin',
  },
  ...ALL_SPECIES.map((species) => ({
    name: `guide-species-${species}`,
    isMain: species === 4,
    reachState: createTapSteps('Guides', new RegExp(`^${formatSpecies(species)}`)),
    text: 'Requirements',
  })),
  {
    name: 'guide-rule',
    query: FEW,
    reachState: createTapSteps(LESSON, 'Rule'),
    text: 'keeping the rule',
  },
  { name: 'fux-list', reachState: createTapSteps('Guides', /^Fux’s solutions/), text: 'Figure 5' },
  {
    name: 'fux-solution',
    isMain: true,
    reachState: createTapSteps('Guides', /^Fux’s solutions/, /^Dorian, below/),
    text: 'between schools',
  },
  {
    name: 'fux-compare',
    query: FEW,
    reachState: createTapSteps(/^Phrygian, below/, 'Compare with Fux'),
    text: 'You and Fux',
  },
  { name: 'course-new', reachState: createTapSteps('Guides', /^Course/), text: 'in Fux’s order' },
  {
    name: 'course-in-progress',
    isMain: true,
    query: 'demo=course',
    reachState: createTapSteps(/^Course/),
    text: 'in Fux’s order',
  },
  {
    name: 'course-finished',
    query: 'demo=finished',
    reachState: createTapSteps(/^Course/),
    text: 'You have finished',
  },
  {
    name: 'settings',
    reachState: createTapSteps('Settings'),
    text: 'Show later-practice cautions',
  },
  { name: 'settings-about', reachState: createTapSteps('Settings', /^About/), text: 'Mark Gotham' },
  {
    name: 'settings-licences',
    reachState: createTapSteps('Settings', /^About/, /^Licences/, 'Bravura'),
    text: 'Steinberg Media',
  },
  {
    name: 'error-boundary',
    query: 'fail=render',
    logsError: true,
    reachState: createTapSteps('Import MusicXML'),
    text: 'Back to the Library',
  },
];
