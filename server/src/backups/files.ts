import { closeSync, fsyncSync, mkdtempSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Lends a path in a private folder inside `folder`, and leaves nothing there afterwards. */
export async function withDraftFile<T>(
  folder: string,
  work: (path: string) => Promise<T>
): Promise<T> {
  const drafts = mkdtempSync(join(folder, '.clinic-crm-draft-'));
  try {
    return await work(join(drafts, 'draft'));
  } finally {
    rmSync(drafts, { recursive: true, force: true });
  }
}

/** Gives a finished draft its name, in one step that outlasts a power cut. */
export function publish(draft: string, path: string): void {
  renameSync(draft, path);
  // Windows cannot open a folder to flush it.
  if (process.platform === 'win32') return;
  const folder = openSync(dirname(path), 'r');
  try {
    fsyncSync(folder);
  } finally {
    closeSync(folder);
  }
}
