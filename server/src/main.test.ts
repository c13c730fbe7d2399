import { describeWithDatabase } from '../test/describeWithDatabase';
import { startProcess } from '../test/startProcess';
import { waitUntil } from '../test/waitUntil';

it('exits with one line when DATABASE_URL is not set', async () => {
  const { exitCode, stderr } = await startProcess('main.ts', [], { DATABASE_URL: '' }).result;

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL must be set.*\n$/);
});

describeWithDatabase('the server process', ({ databaseUrl }) => {
  let server;

  async function startServer() {
    server = startProcess('main.ts', [], {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    });
    await waitUntil(() => server.output.stdout.includes('on port'));
    const [, port] = /on port (\d+)/.exec(server.output.stdout);
    return `http://127.0.0.1:${port}/v1/ipos`;
  }

  afterEach(() => {
    server.child.kill('SIGKILL');
  });

  it('serves the feed of the database', async () => {
    const response = await fetch(await startServer());

    expect(await response.json()).toMatchObject({ isGmpIncluded: true, ipos: [] });
  });

  it('exits with 0 on SIGTERM while a keep-alive connection is open', async () => {
    await (await fetch(await startServer())).text();

    server.child.kill('SIGTERM');

    expect(await server.result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});
