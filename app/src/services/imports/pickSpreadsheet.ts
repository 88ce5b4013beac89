import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './pickedFile';

/** Offers every file, since phones give CSV files many media types; the server goes by the content. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { uri, name, size } = asset;
  return {
    name,
    size,
    // React Native's FormData takes a file by its address, which the DOM's types do not know.
    part: { uri, name: 'leads', type: 'application/octet-stream' } as unknown as Blob,
    discard: () => {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  };
}
