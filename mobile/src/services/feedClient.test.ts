import { createFeedClient } from './feedClient';

it('requests /v1/ipos with a 10-second timeout and no credentials', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: '{}', headers: {} });

  await createFeedClient('https://feed.example.com', adapter).fetchFeed(null);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    method: 'get',
    baseURL: 'https://feed.example.com',
    url: '/v1/ipos',
    timeout: 10_000,
    withCredentials: false,
  });
});
