import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { createTestServices } from './createTestServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Advances the timers by `durationMs`, settling promises and renders along the way. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then settles the promises and renders that it causes. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTimers(0);
}

/** Launches the whole app on fakes, and returns them. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTimers(0);
  await advanceTimers(0);
  return services;
}

export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressByRole(role, name) {
  const element = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(element));
}

export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(input, text));
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

/** Presses the button `name` twice before anything renders. */
export async function doublePress(name) {
  const button = screen.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function setIndiaTime(services, indiaTime) {
  await runAction(() => services.clock.setNowMs(parseIndiaTime(indiaTime)));
}
