import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../Services';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android mislabels MIME types, so every type is offered and the caller validates the content.
    // A copy in the cache would retain the personal details in a broker's file.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },
};
