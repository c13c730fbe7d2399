import { parseIndiaTime } from '@lotbook/core/test/parseIndiaTime';
import { createMemoryFeedSource } from '@lotbook/dev/launcher/createMemoryFeedSource';
import { createSampleIpos } from '@lotbook/dev/samples/createSampleIpos';
import { createHttpApp } from '@lotbook/server';
import { test as baseTest, expect } from '@playwright/test';

const DEFAULT_INDIA_TIME = '2027-01-13 11:20';

export const test = baseTest.extend({
  isGmpIncluded: [true, { option: true }],

  /** The real HTTP app on a port of its own, serving the sample issues until `setIpos` is called. */
  feed: async ({ isGmpIncluded }, provide) => {
    const source = createMemoryFeedSource(createSampleIpos(parseIndiaTime(DEFAULT_INDIA_TIME)));
    const httpApp = await createHttpApp(source, { isGmpIncluded });
    await httpApp.listen({ host: '127.0.0.1', port: 0 });
    async function stopServer() {
      const closing = httpApp.close();
      httpApp.server.closeAllConnections();
      await closing;
    }
    await provide({ port: httpApp.server.address().port, setIpos: source.setIpos, stopServer });
    await stopServer();
  },

  /** Opens the preview with the given query parameters. A second call is a relaunch. */
  launchApp: async ({ page, feed }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(async ({ indiaTime = DEFAULT_INDIA_TIME, ...query } = {}) => {
      const now = new Date(parseIndiaTime(indiaTime)).toISOString();
      await page.goto(`/?${new URLSearchParams({ now, feedPort: feed.port, ...query })}`);
      await expect(page.getByRole('heading', { name: 'IPOs', exact: true })).toBeVisible();
    });
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
