import { buildAnnouncedIpo, buildIpo } from '@lotbook/core/test/buildIpo';
import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';

import { describeWithDatabase, dropAllTables } from '../../test/describeWithDatabase';
import { waitUntil } from '../../test/waitUntil';
import { createHttpApp } from '../http/createHttpApp';
import { createDatabaseFeedSource } from './createDatabaseFeedSource';
import { runWriteTransaction } from './feedRevision';
import { upsertIpos } from './ipoTable';
import { migrateDatabase } from './migrateDatabase';

describeWithDatabase(
  'the database feed source',
  ({ database, databaseUrl, setDatabaseAvailable }) => {
    let resources;
    let nowMs;
    let logger;

    /** Returns a function that requests the instance's feed. */
    async function startInstance() {
      const getNowMs = () => nowMs;
      const feedSource = await createDatabaseFeedSource(databaseUrl, {
        historyDayCount: 10,
        getNowMs,
        logger,
      });
      const app = await createHttpApp(feedSource, { getNowMs });
      resources.push(app, feedSource);
      return async () => (await app.inject({ url: '/v1/ipos' })).json();
    }

    function storeIpos(...ipos) {
      return runWriteTransaction(database, (transaction) => upsertIpos(transaction, ipos));
    }

    beforeEach(() => {
      resources = [];
      nowMs = parseIndiaTime('2027-01-23 23:59');
      logger = { log: jest.fn(), error: jest.fn() };
    });

    afterEach(() => Promise.all(resources.map((resource) => resource.close())));

    it('omits issues that closed more than historyDayCount days ago', async () => {
      await storeIpos(
        buildAnnouncedIpo({ id: 'announced' }),
        buildIpo({ id: 'closed-10-days-ago', closeDate: '2027-01-13' }),
        buildIpo({ id: 'closed-11-days-ago', closeDate: '2027-01-12' }),
        buildAnnouncedIpo({ id: 'listed-11-days-ago', listingDate: '2027-01-12' }),
      );

      const requestFeed = await startInstance();

      expect((await requestFeed()).ipos.map(({ id }) => id)).toEqual([
        'announced',
        'closed-10-days-ago',
      ]);
    });

    it('applies the history limit again when the India date changes', async () => {
      await storeIpos(buildIpo(), buildAnnouncedIpo());
      const requestFeed = await startInstance();

      nowMs = parseIndiaTime('2027-01-24 00:00');
      await waitUntil(async () => (await requestFeed()).ipos.length < 2);

      expect((await requestFeed()).ipos).toMatchObject([{ id: 'tapti-paper' }]);
    });

    it('gives instances started before and after an import the same ETag', async () => {
      const requestFirstFeed = await startInstance();
      await storeIpos(buildAnnouncedIpo(), buildIpo());
      const requestSecondFeed = await startInstance();

      await waitUntil(async () => (await requestFirstFeed()).ipos.length > 0);

      expect((await requestFirstFeed()).etag).toBe((await requestSecondFeed()).etag);
    });

    it('serves the last snapshot while the database is unavailable', async () => {
      await storeIpos(buildIpo());
      const requestFeed = await startInstance();

      await setDatabaseAvailable(false);
      await waitUntil(() => logger.error.mock.calls.length > 0);
      const feed = await requestFeed();
      await setDatabaseAvailable(true);

      expect(feed.ipos).toMatchObject([{ id: 'kaveri-grid-2027' }]);
    });

    it('resumes updates when the database returns', async () => {
      const requestFeed = await startInstance();
      await setDatabaseAvailable(false);
      await waitUntil(() => logger.error.mock.calls.length > 0);

      await setDatabaseAvailable(true);
      await storeIpos(buildIpo());
      await waitUntil(async () => (await requestFeed()).ipos.length > 0);

      expect((await requestFeed()).ipos).toMatchObject([{ id: 'kaveri-grid-2027' }]);
    });

    it('logs once how to migrate, and loads when that is done', async () => {
      await dropAllTables(database);
      const requestFeed = await startInstance();

      await migrateDatabase(database);
      await waitUntil(async () => 'ipos' in (await requestFeed()));

      expect(logger.error.mock.calls).toEqual([
        ['The database is not migrated. Run: npm run feed -- migrate'],
      ]);
    });
  },
);
