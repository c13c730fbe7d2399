import { describeError } from './describeError';

it.each([
  ['connect ECONNREFUSED 127.0.0.1:5432', { code: 'ECONNREFUSED' }],
  ['connect ENOENT /run/postgresql/.s.PGSQL.5432', { code: 'ENOENT', syscall: 'connect' }],
  ['Connection terminated due to connection timeout', {}],
])('gives advice without the address for %j', (message, properties) => {
  const error = Object.assign(new Error(message), properties);

  expect(describeError(error)).toBe('Cannot reach PostgreSQL. Start it, or correct DATABASE_URL.');
});

it('keeps the stack trace of an unexpected error', () => {
  expect(describeError(new TypeError('defect'))).toMatch(/^TypeError: defect\n\s+at /);
});
