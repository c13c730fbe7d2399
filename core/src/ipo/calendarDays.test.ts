import { buildIpo } from '../../test/buildIpo';
import { listCalendarDays } from './calendarDays';

function listEventTypesByDay(ipos) {
  const days = listCalendarDays(ipos, { startDate: '2027-01-11', endDate: '2027-01-14' });
  return days.map((day) => day.events.map((event) => event.eventType));
}

it('assigns each event within the range to its day', () => {
  expect(listEventTypesByDay([buildIpo()])).toEqual([['open'], [], ['close'], ['allotment']]);
});

it('orders the events of one day by type', () => {
  const ipos = [buildIpo(), buildIpo({ openDate: '2027-01-13', closeDate: '2027-01-15' })];

  expect(listEventTypesByDay(ipos)[2]).toEqual(['open', 'close']);
});

it.each(['WITHDRAWN', 'POSTPONED'])('has no events for a %s issue', (issueState) => {
  expect(listEventTypesByDay([buildIpo({ issueState })]).flat()).toEqual([]);
});
