import { z } from 'zod';

import { createTestServices } from '../../test/createTestServices';
import { createChunkedRepository } from './chunkedRepository';

const THREE_CHUNK_TEXT = 'x'.repeat(1_200_000);

function createRepository() {
  const services = createTestServices();
  return {
    storage: services.storage,
    repository: createChunkedRepository(services, 'text', z.string()),
  };
}

it.each(['', 'x'])('keeps surrogate pairs whole after the prefix "%s"', async (prefix) => {
  const { repository } = createRepository();
  const text = prefix + '📈'.repeat(300_000);

  await repository.saveValue(text);

  expect((await repository.loadValue()).value === text).toBe(true);
});

it.each([0, 1, 2, 3])(
  'keeps the previous value when storage fails after %i writes',
  async (writeCount) => {
    const { storage, repository } = createRepository();
    await repository.saveValue('previous');
    storage.remainingWriteCount = writeCount;

    await expect(repository.saveValue(THREE_CHUNK_TEXT)).rejects.toThrow();

    expect(await repository.loadValue()).toEqual({ status: 'loaded', value: 'previous' });
  },
);

it('removes the chunks of earlier generations', async () => {
  const { storage, repository } = createRepository();
  await repository.saveValue(THREE_CHUNK_TEXT);

  await repository.saveValue('short');

  expect(storage.values.size).toBe(2);
});

it('reports a missing middle chunk as corrupt', async () => {
  const { storage, repository } = createRepository();
  await repository.saveValue(THREE_CHUNK_TEXT);

  storage.values.delete([...storage.values.keys()][1]);

  expect((await repository.loadValue()).status).toBe('corrupt');
});
