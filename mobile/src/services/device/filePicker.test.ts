import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('offers every file type without copying to the cache', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

it('reads the text at the picked URI', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://1', name: 'a.csv', size: 3 }] });
  File.mockImplementation((uri) => ({ text: async () => `text of ${uri}` }));

  const file = await filePicker.pickFile();

  expect(await file.readText()).toBe('text of content://1');
});
