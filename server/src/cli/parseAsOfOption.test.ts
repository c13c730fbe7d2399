import { parseAsOfOption } from './parseAsOfOption';

it.each([
  '2027-01-12T19:00',
  '2027-01-12 19:00:00',
  '2027-01-12T19:00+05:30',
  '2027-01-12T13:30:00.000Z',
])('reads %s as 13:30 UTC', (text) => {
  expect(parseAsOfOption(text)).toBe(Date.UTC(2027, 0, 12, 13, 30));
});

it.each(['2027-01-12', '12/01/2027 19:00', '2027-02-30T10:00', 'today'])('rejects %s', (text) => {
  expect(() => parseAsOfOption(text)).toThrow('Expected a date and time');
});
