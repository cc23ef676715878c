import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppRegistry, AppState } from 'react-native';

import { AUTOSAVE_DELAY_MS } from '../../src/config/editor';
import { parseExerciseFile } from '../../src/core/storage/exerciseFile';
import { formatLine } from '../builders';
import { nativeFiles } from './nativeModules';

let Root;

beforeAll(async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../index');
  Root = registerComponent.mock.calls.find(([name]) => name === 'Cambiata')[1]();
});

beforeEach(async () => {
  nativeFiles.clear();
  render(<Root />);
  fireEvent.press(
    await screen.findByRole('button', { name: 'New exercise' }, { timeout: 120_000 }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Create' }));
});

const WAIT_OPTIONS = { timeout: 20_000 };
const readStoredLine = () =>
  formatLine(parseExerciseFile(atob(nativeFiles.get('/documents/Dorian, above.json'))).notes);

async function performActions(bar, ...actionNames) {
  for (const actionName of actionNames) {
    fireEvent(await screen.findByLabelText(new RegExp(`^Bar ${bar},`)), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

describe('the app that index.js registers', () => {
  it('checks a typed line', async () => {
    for (const key of 'ac') {
      fireEvent.changeText(
        screen.getByLabelText('Keyboard note entry', { includeHiddenElements: true }),
        key,
      );
    }

    expect(await screen.findByText('Parallel fifths', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });

  it('saves a line that is written with screen-reader actions alone', async () => {
    await performActions(1, 'activate', 'decrement');
    await performActions(2, 'activate', 'increment', 'flat');

    await waitFor(() => expect(readStoredLine()).toBe('A4:w | Bb4:w'), WAIT_OPTIONS);
  });

  it('names a fault in the label of its slot', async () => {
    await performActions(1, 'activate', 'decrement');
    await performActions(2, 'activate', 'increment', 'increment');

    expect(
      await screen.findByLabelText(
        'Bar 2, C5, a fifth above the cantus, fault: parallel fifths',
        {},
        WAIT_OPTIONS,
      ),
    ).toBeOnTheScreen();
  });

  it('announces a new fault', async () => {
    await performActions(1, 'activate');

    await waitFor(
      () =>
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
          'Fault in bar 1: Opening interval.',
        ),
      WAIT_OPTIONS,
    );
  });

  it('saves at once on leaving the foreground', async () => {
    await performActions(1, 'activate');
    const [, handleAppState] = AppState.addEventListener.mock.calls.findLast(
      ([type]) => type === 'change',
    );

    await act(async () => handleAppState('background'));

    expect(readStoredLine()).toBe('B4:w');
  });
});

// Lets the pending autosave finish, so that it cannot write during the next test.
afterEach(() => act(() => new Promise((resolve) => setTimeout(resolve, 2 * AUTOSAVE_DELAY_MS))));
