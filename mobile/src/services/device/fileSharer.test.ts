import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharer } from './fileSharer';

jest.mock('expo-sharing');

it('writes the text to the cache directory', async () => {
  await fileSharer.shareFile({ name: 'trades.csv', mimeType: 'text/csv', text: '₹500' });

  expect(await new File(Paths.cache, 'trades.csv').text()).toBe('₹500');
});

it.each([
  ['text/csv', 'public.comma-separated-values-text'],
  ['application/json', 'public.json'],
])('shares %s with the type identifier %s', async (mimeType, UTI) => {
  await fileSharer.shareFile({ name: 'export', mimeType, text: '' });

  expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'export').uri, {
    mimeType,
    UTI,
  });
});
