import { parseDatabaseUrl, parseServerConfig } from './config';

it('applies the defaults to unset and empty variables', () => {
  expect(parseServerConfig({ PORT: '' })).toEqual({
    host: '0.0.0.0',
    port: 4000,
    historyDayCount: 180,
    isGmpIncluded: true,
  });
});

it('reads every variable', () => {
  const environment = {
    HOST: '127.0.0.1',
    PORT: '8000',
    FEED_HISTORY_DAYS: '3650',
    FEED_INCLUDE_GMP: 'false',
  };

  expect(parseServerConfig(environment)).toEqual({
    host: '127.0.0.1',
    port: 8000,
    historyDayCount: 3650,
    isGmpIncluded: false,
  });
});

it.each([
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535, received "http"'],
  [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535, received "70000"'],
  [{ FEED_HISTORY_DAYS: '-1' }, 'FEED_HISTORY_DAYS must be an integer from 0 to 100000'],
  [{ FEED_INCLUDE_GMP: 'never' }, 'FEED_INCLUDE_GMP must be true or false, received "never"'],
])('rejects %j', (environment, expectedMessage) => {
  expect(() => parseServerConfig(environment)).toThrow(expectedMessage);
});

it.each([undefined, '', 'mysql://localhost/lotbook'])('rejects DATABASE_URL %j', (url) => {
  expect(() => parseDatabaseUrl({ DATABASE_URL: url })).toThrow('DATABASE_URL must be set');
});
