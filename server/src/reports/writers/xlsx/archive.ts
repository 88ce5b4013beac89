import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';

import JSZip from 'jszip';

import { loneFileZip, type DeflatedFile } from './loneFileZip';

export interface ArchiveEntry {
  path: string;
  content: string | AsyncIterable<string | Buffer> | Iterable<string>;
}

/** Higher levels take several times as long to save a few percent. The room lets rows run ahead. */
const COMPRESSION = { level: 2, chunkSize: 2 ** 17, writableHighWaterMark: 2 ** 20 };

/** Node compresses on another thread, where JSZip's own code would double an export's time. */
async function deflated({ path, content }: ArchiveEntry): Promise<DeflatedFile> {
  let size = 0;
  let checksum = 0;
  async function* measured() {
    for await (const piece of typeof content === 'string' ? [content] : content) {
      const bytes = Buffer.from(piece);
      size += bytes.length;
      checksum = crc32(bytes, checksum);
      yield bytes;
    }
  }
  const deflater = createDeflateRaw(COMPRESSION);
  const [chunks] = await Promise.all([deflater.toArray(), pipeline(measured, deflater)]);
  return { path, size, checksum, chunks: chunks as Buffer[] };
}

export async function* zipArchive(entries: ArchiveEntry[]): AsyncIterable<Uint8Array> {
  const zip = new JSZip();
  // JSZip merges the archives that it loads, and does not compress their files again.
  for (const entry of entries) await zip.loadAsync(loneFileZip(await deflated(entry)));
  // JSZip's stream is of the old kind, which cannot be iterated.
  const output = new PassThrough();
  zip
    .generateNodeStream({ compression: 'DEFLATE' })
    .on('error', (error: Error) => output.destroy(error))
    .pipe(output);
  yield* output;
}
