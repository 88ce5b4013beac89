import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';

import JSZip from 'jszip';
import CompressedObject from 'jszip/lib/compressedObject.js';
import { DEFLATE } from 'jszip/lib/compressions.js';

export interface ArchiveEntry {
  path: string;
  content: string | AsyncIterable<string | Buffer> | Iterable<string>;
}

/** Higher levels take several times as long to save a few percent. The room lets rows run ahead. */
const COMPRESSION = { level: 2, chunkSize: 2 ** 17, writableHighWaterMark: 2 ** 20 };

/** Node compresses on another thread, where JSZip's own code would double an export's time. */
async function deflated({ content }: ArchiveEntry) {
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
  const bytes = Buffer.concat(chunks as Buffer[]);
  return new CompressedObject(bytes.length, size, checksum, DEFLATE, bytes);
}

export async function* zipArchive(entries: ArchiveEntry[]): AsyncIterable<Uint8Array> {
  const zip = new JSZip();
  for (const entry of entries) {
    zip.file(entry.path, await deflated(entry), { createFolders: false, binary: true });
  }
  // JSZip's stream is of the old kind, which cannot be iterated.
  const output = new PassThrough();
  zip
    .generateNodeStream({ compression: 'DEFLATE' })
    .on('error', (error: Error) => output.destroy(error))
    .pipe(output);
  yield* output;
}
