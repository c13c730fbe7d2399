import { createMemoryFeedSource } from '../../../dev/launcher/createMemoryFeedSource';
import { startHttpServer } from './startHttpServer';

it('names the port when it is in use', async () => {
  const feedSource = createMemoryFeedSource([]);
  const firstApp = await startHttpServer(feedSource, { host: '127.0.0.1', port: 0 });
  const { port } = firstApp.server.address();

  const secondStart = startHttpServer(feedSource, { host: '127.0.0.1', port });

  await expect(secondStart.finally(() => firstApp.close())).rejects.toThrow(
    `Port ${port} is in use.`,
  );
});
