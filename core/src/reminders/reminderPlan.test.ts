import { buildIpo } from '../../test/buildIpo';
import { ALL_REMINDERS, buildWatchItem } from '../../test/buildWatchItem';
import { parseIndiaTime } from '../../test/parseIndiaTime';
import { DEFAULT_PREFS } from '../prefs';
import { planReminders } from './reminderPlan';

function planForIpo(ipo, indiaTime = '2027-01-08 12:00', sourceOverrides = {}) {
  const sources = {
    watchlist: [buildWatchItem(ALL_REMINDERS)],
    iposById: new Map([[ipo.id, ipo]]),
    prefs: DEFAULT_PREFS,
    ...sourceOverrides,
  };
  return planReminders(sources, parseIndiaTime(indiaTime));
}

function listEventTypes({ reminders }) {
  return reminders.map(({ id }) => id.split(':')[1]);
}

it('plans a close date of 2027-01-13 for 2027-01-13T03:30:00Z', () => {
  const { reminders } = planForIpo(buildIpo({ closeDate: '2027-01-13' }));

  expect(reminders[1]).toMatchObject({
    id: 'kaveri-grid-2027:close',
    fireAtMs: Date.parse('2027-01-13T03:30:00Z'),
  });
});

it('plans a Monday listing for Sunday at 19:00 IST', () => {
  const { reminders } = planForIpo(buildIpo({ listingDate: '2027-01-18' }));

  expect(reminders[3].fireAtMs).toBe(Date.parse('2027-01-17T13:30:00Z'));
});

it('plans only the soonest 60 reminders', () => {
  const earlierIpos = Array.from({ length: 60 }, (_, index) => buildIpo({ id: `ipo-${index}` }));
  const ipos = [buildIpo({ id: 'latest', openDate: '2027-01-12' }), ...earlierIpos];
  const sources = {
    watchlist: ipos.map(({ id }) => buildWatchItem({ ipoId: id, remindOpen: true })),
    iposById: new Map(ipos.map((ipo) => [ipo.id, ipo])),
    prefs: DEFAULT_PREFS,
  };

  const { reminders } = planReminders(sources, parseIndiaTime('2027-01-08 12:00'));

  expect(reminders.map(({ id }) => id)).toEqual(earlierIpos.map(({ id }) => `${id}:open`));
});

it('gives each reminder the title and body of its event', () => {
  const { reminders } = planForIpo(buildIpo());

  expect(reminders.map(({ title, body }) => [title, body])).toEqual([
    ['Opens today: Kaveri Grid Systems', 'Bidding starts at 10 AM IST.'],
    ['Closes today: Kaveri Grid Systems', 'Bidding ends at 5 PM IST.'],
    [
      'Allotment today: Kaveri Grid Systems',
      'The registrar usually publishes the result by late evening.',
    ],
    ['Lists tomorrow: Kaveri Grid Systems', 'Trading starts at 10 AM IST.'],
  ]);
});

it('gives 4 PM as the end of bidding for an SME issue', () => {
  const { reminders } = planForIpo(buildIpo({ board: 'SME' }));

  expect(reminders[1].body).toBe('Bidding ends at 4 PM IST.');
});

it.each([
  ['2027-01-13 08:59', ['close', 'allotment', 'listing']],
  ['2027-01-13 09:00', ['allotment', 'listing']],
  ['2027-01-17 19:00', []],
])('skips past times at %s', (indiaTime, expected) => {
  expect(listEventTypes(planForIpo(buildIpo(), indiaTime))).toEqual(expected);
});

it.each([
  [{ allotmentDate: null }, ['open', 'close', 'listing']],
  [{ closeDate: '2027-01-18' }, ['open', 'close']],
  [{ issueState: 'POSTPONED' }, []],
  [{ issueState: 'WITHDRAWN' }, []],
])('for an issue with %j plans %j', (overrides, expected) => {
  expect(listEventTypes(planForIpo(buildIpo(overrides)))).toEqual(expected);
});

it.each([
  ['2027-01-13 23:59', ['kaveri-grid-2027:close']],
  ['2027-01-14 00:00', []],
])('at %s retains %j', (indiaTime, expected) => {
  expect(planForIpo(buildIpo(), indiaTime).retainedIds).toEqual(expected);
});

it('retains only the enabled reminders while there is no feed', () => {
  const watchlist = [buildWatchItem({ remindOpen: true })];

  const plan = planForIpo(buildIpo(), '2027-01-08 12:00', { watchlist, iposById: null });

  expect(plan).toEqual({ reminders: [], retainedIds: ['kaveri-grid-2027:open'] });
});
