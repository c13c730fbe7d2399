/** Returns the instant, in epoch milliseconds, of an India time such as "2027-01-13 16:59". */
export function parseIndiaTime(dateAndTime) {
  return Date.parse(`${dateAndTime.replace(' ', 'T')}+05:30`);
}
