import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { advanceTimers, pressByRole, renderApp } from '../../test/appDriver';

async function showUndoToast() {
  await renderApp();
  await pressByRole('button', 'Star Kaveri Grid Systems');
  await pressByRole('button', 'Unstar Kaveri Grid Systems');
}

it.each([
  [{ isVisible: false, height: 300 }, 72],
  [{ isVisible: true, height: 300 }, 312],
])('with the keyboard state %j, the bottom offset is %i', async (keyboardState, expected) => {
  useKeyboardState.mockImplementation((selector) => selector(keyboardState));

  await showUndoToast();

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: expected });
});

it.each([
  [7999, 1],
  [8000, 0],
])('after %i ms, shows %i Undo buttons', async (durationMs, expected) => {
  await showUndoToast();

  await advanceTimers(durationMs);

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expected);
});
