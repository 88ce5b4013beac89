import {
  fileTooLarge,
  MAX_IMPORT_BYTES,
  type ImportJob,
  type ImportOptions,
  type ImportPreview,
} from '@clinic-crm/core/imports';
import { KEY_HEADER } from '@clinic-crm/core/sync';
import type { AxiosRequestConfig } from 'axios';

import { api } from '@/services/api';

import type { PickedFile } from './pickedFile';

/** Five megabytes on a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

async function upload<Answer>(
  file: PickedFile,
  options: ImportOptions,
  config?: Pick<AxiosRequestConfig, 'onUploadProgress'> & { headers: Record<string, string> }
): Promise<Answer> {
  if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw fileTooLarge();
  const form = new FormData();
  for (const [field, value] of Object.entries<ImportOptions[keyof ImportOptions]>(options)) {
    if (value === undefined) continue;
    form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', file.part);
  const { data } = await api.post<Answer>('/import', form, {
    ...config,
    timeout: UPLOAD_TIMEOUT_MS,
    // Left alone, axios labels a form as URL-encoded on Android.
    headers: { ...config?.headers, 'content-type': 'multipart/form-data' },
  });
  return data;
}

export const importCalls = {
  preview: (file: PickedFile, options: ImportOptions) =>
    upload<ImportPreview>(file, { ...options, preview: true }),

  /** The same key gives the first result again, should that answer have been lost. */
  commit: (
    file: PickedFile,
    options: ImportOptions,
    key: string,
    onSent: (share: number) => void
  ) =>
    upload<ImportJob>(file, options, {
      headers: { [KEY_HEADER]: key },
      onUploadProgress: ({ progress }) => onSent(progress ?? 0),
    }),

  earlier: async () => (await api.get<{ imports: ImportJob[] }>('/imports')).data.imports,
};
