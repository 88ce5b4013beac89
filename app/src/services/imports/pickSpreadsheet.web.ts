import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pickedFile';

export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  // An .xls file can be picked, so that its owner learns how to save it.
  const type = ['.csv', '.tsv', '.txt', '.xlsx', '.xls'];
  const { assets } = await getDocumentAsync({ type, base64: false });
  const [asset] = assets ?? [];
  if (!asset?.file) return undefined;
  const { uri, name, size, file } = asset;
  return { name, size, part: file, discard: () => URL.revokeObjectURL(uri) };
}
