import { posix } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

import { Refusal } from '@clinic-crm/core/problems';
import JSZip from 'jszip';
import { SaxesParser } from 'saxes';

/** 5,000 rows of a hundred full columns fit. */
const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const MAX_DEPTH = 64;
/** Other requests get their turn between slices. */
const SLICE_CHARACTERS = 128 * 1024;

export type Attributes = Record<string, string | undefined>;

/** Tag names come without their namespace prefix. */
export interface XmlVisitor {
  open?: (tag: string, attributes: Attributes) => void;
  /** `text` is what the element holds after its last child. */
  close?: (tag: string, text: string) => void;
  isDone?: () => boolean;
}

export interface Relationship {
  id: string;
  /** The last word of its type, such as `worksheet`. */
  kind: string;
  path: string;
}

export const unreadable = () => new Refusal(400, 'file_unreadable');

/** JSZip's own check would unpack every entry with no limit, and it has no getter for this. */
const checksumOf = (entry: JSZip.JSZipObject) =>
  ((entry as { _data?: { crc32?: number } })._data?.crc32 ?? 0) >>> 0;

/** The XML files inside a workbook, with one allowance for all that is unpacked from it. */
export class XmlParts {
  private unpacked = 0;

  private constructor(private readonly zip: JSZip) {}

  static async open(bytes: Buffer): Promise<XmlParts> {
    return new XmlParts(await JSZip.loadAsync(bytes).catch(() => Promise.reject(unreadable())));
  }

  /** What a part points to; the part '' is the package itself. */
  async relationships(part: string): Promise<Relationship[]> {
    const { dir, base } = posix.parse(part);
    const found: Relationship[] = [];
    await this.visit(posix.join(dir, '_rels', `${base}.rels`), {
      open: (tag, { Id = '', Type = '', Target = '' }) => {
        if (tag !== 'Relationship') return;
        const path = posix.resolve('/', dir, Target).slice(1);
        found.push({ id: Id, kind: posix.basename(Type), path });
      },
    });
    return found;
  }

  async visit(part: string, { open, close, isDone }: XmlVisitor): Promise<void> {
    const xml = await this.unpack(part);
    const parser = new SaxesParser({ xmlns: false, position: false });
    const localName = (name: string) => name.slice(name.indexOf(':') + 1);
    let text = '';
    let depth = 0;
    parser.on('error', () => {
      throw unreadable();
    });
    parser.on('text', more => (text += more));
    parser.on('cdata', more => (text += more));
    parser.on('opentag', ({ name, attributes }) => {
      if (++depth > MAX_DEPTH) throw unreadable();
      text = '';
      open?.(localName(name), attributes);
    });
    parser.on('closetag', ({ name }) => {
      depth -= 1;
      close?.(localName(name), text);
      text = '';
    });
    for (let start = 0; start < xml.length; start += SLICE_CHARACTERS) {
      parser.write(xml.slice(start, start + SLICE_CHARACTERS));
      if (isDone?.()) return;
      await setImmediate();
    }
    parser.close();
  }

  /** Counts the bytes as they come, since the sizes that a zip file declares may be false. */
  private unpack(part: string): Promise<string> {
    return new Promise((resolve, reject) => {
      const entry = this.zip.file(part);
      if (!entry) throw unreadable();
      const stream = entry.nodeStream();
      const chunks: Buffer[] = [];
      stream.on('data', (chunk: Buffer) => {
        this.unpacked += chunk.length;
        if (this.unpacked <= MAX_UNPACKED_BYTES) {
          chunks.push(chunk);
        } else {
          stream.pause();
          reject(new Refusal(413, 'file_unpacks_too_large'));
        }
      });
      stream.on('error', () => reject(unreadable()));
      stream.on('end', () => {
        const bytes = Buffer.concat(chunks);
        if (crc32(bytes) === checksumOf(entry)) resolve(bytes.toString());
        else reject(unreadable());
      });
    });
  }
}
