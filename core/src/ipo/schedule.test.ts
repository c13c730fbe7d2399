import { buildAnnouncedIpo, buildIpo } from '../../test/buildIpo';
import { formatStepDate, listScheduleSteps } from './schedule';

const SETTLEMENT_DATES = {
  mandateDeadline: '2027-01-13',
  refundDate: '2027-01-15',
  creditDate: '2027-01-15',
};

function listSteps(overrides, indiaTime = '2027-01-13 11:20') {
  const [date, time] = indiaTime.split(' ');
  return listScheduleSteps(buildIpo({ ...SETTLEMENT_DATES, ...overrides }), { date, time });
}

function formatSteps(steps) {
  return Object.fromEntries(steps.map((step) => [step.label, formatStepDate(step, '2027-01-13')]));
}

it('lists seven steps with their times', () => {
  expect(Object.entries(formatSteps(listSteps({})))).toEqual([
    ['Opens', 'Mon, 11 Jan · 10 AM'],
    ['Closes', 'Wed, 13 Jan · 5 PM'],
    ['UPI mandate deadline', 'Wed, 13 Jan · 5 PM'],
    ['Allotment', 'Thu, 14 Jan'],
    ['Refunds', 'Fri, 15 Jan'],
    ['Shares credited', 'Fri, 15 Jan'],
    ['Listing', 'Mon, 18 Jan · 10 AM'],
  ]);
});

it('closes an SME issue at 4 PM', () => {
  expect(formatSteps(listSteps({ board: 'SME' })).Closes).toBe('Wed, 13 Jan · 4 PM');
});

it.each([
  ['2027-01-11 09:59', 'Opens'],
  ['2027-01-11 10:00', 'Closes'],
  ['2027-01-13 17:00', 'Allotment'],
  ['2027-01-14 23:59', 'Allotment'],
  ['2027-01-15 00:00', 'Refunds'],
  ['2027-01-18 09:59', 'Listing'],
  ['2027-01-18 10:00', undefined],
])('at %s the next step is %s', (indiaTime, expected) => {
  expect(listSteps({}, indiaTime).find(({ state }) => state === 'next')?.label).toBe(expected);
});

it.each([
  ['2027-01-13 11:20', 'TBA'],
  ['2027-01-20 11:20', '—'],
])('at %s an unknown mandateDeadline reads "%s"', (indiaTime, expected) => {
  const steps = listSteps({ mandateDeadline: null }, indiaTime);

  expect(formatSteps(steps)['UPI mandate deadline']).toBe(expected);
});

it('drops the dates that an extended closeDate has overtaken', () => {
  const dates = listSteps({ closeDate: '2027-01-18' }).map(({ date }) => date);

  expect(dates).toEqual(['2027-01-11', '2027-01-18', null, null, null, null, null]);
});

it.each(['WITHDRAWN', 'POSTPONED'])('has no steps for a %s issue', (issueState) => {
  expect(listSteps({ issueState })).toEqual([]);
});

it('has no steps for an issue without dates', () => {
  const now = { date: '2027-01-13', time: '11:20' };

  expect(listScheduleSteps(buildAnnouncedIpo(), now)).toEqual([]);
});
