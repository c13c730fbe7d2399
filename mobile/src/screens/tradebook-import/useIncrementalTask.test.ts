import { act, renderHook } from '@testing-library/react-native';

import { useIncrementalTask } from './useIncrementalTask';

let stepCount;

/** Each step takes longer than a time slice. */
function* runSlowTask() {
  for (const progress of [0.25, 0.5, 0.75]) {
    stepCount += 1;
    yield progress;
  }
  return 'result';
}

beforeEach(() => {
  stepCount = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => stepCount * 100);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('reports progress between time slices', () => {
  const { result } = renderHook(() => useIncrementalTask(runSlowTask));

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toEqual({ progress: 0.25, result: null, isRunning: true });
});

it('keeps the previous result while a new task runs', () => {
  const { result, rerender } = renderHook(useIncrementalTask, { initialProps: runSlowTask });
  act(() => jest.runAllTimers());

  rerender(() => runSlowTask());

  expect(result.current).toMatchObject({ result: 'result', isRunning: true });
});

it('stops the task on unmount', () => {
  const { unmount } = renderHook(() => useIncrementalTask(runSlowTask));
  act(() => jest.runOnlyPendingTimers());

  unmount();
  jest.runAllTimers();

  expect(stepCount).toBe(1);
});
