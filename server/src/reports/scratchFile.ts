import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A file with no name: closing it, or the end of the process, leaves no patient data behind. */
export async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `clinic-crm-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}
