import { createClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-13T11:29:45Z') }));
afterEach(() => jest.useRealTimers());

it('ticks on each minute boundary', () => {
  const tickTimes = [];
  createClock(Date.now).subscribeToMinutes(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(80_000);

  expect(tickTimes).toEqual(['2027-01-13T11:30:00.000Z', '2027-01-13T11:31:00.000Z']);
});

it('stops ticking after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createClock(Date.now).subscribeToMinutes(listener);

  unsubscribe();
  jest.advanceTimersByTime(80_000);

  expect(listener).not.toHaveBeenCalled();
});
