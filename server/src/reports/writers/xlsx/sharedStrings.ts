import type { FileHandle } from 'node:fs/promises';

import { cellXmlText, NAMESPACE, XML_DECLARATION } from './xml';

/** Past this many, the remembered texts are forgotten; a text that comes again is stored twice. */
const REMEMBERED_TEXTS = 20_000;
const LONGEST_REMEMBERED = 120;

/**
 * The workbook's table of texts. Inline strings would need none, but Apple's viewers are known to
 * show them as empty cells. The table follows the sheets in the archive, so it waits on disk.
 */
export class SharedStrings {
  private readonly indexes = new Map<string, number>();
  private unwritten = '';
  private count = 0;

  constructor(private readonly scratch: FileHandle) {}

  indexOf(text: string): number {
    const known = this.indexes.get(text);
    if (known !== undefined) return known;
    if (this.indexes.size === REMEMBERED_TEXTS) this.indexes.clear();
    if (text.length <= LONGEST_REMEMBERED) this.indexes.set(text, this.count);
    const space = text.trim() === text && !text.includes('\n') ? '' : ' xml:space="preserve"';
    this.unwritten += `<si><t${space}>${cellXmlText(text)}</t></si>`;
    return this.count++;
  }

  async flush(): Promise<void> {
    const xml = this.unwritten;
    this.unwritten = '';
    await this.scratch.appendFile(xml);
  }

  /** To be read after the last sheet. */
  async *xml(): AsyncIterable<string | Buffer> {
    await this.flush();
    yield `${XML_DECLARATION}<sst xmlns="${NAMESPACE.sheet}" uniqueCount="${this.count}">`;
    yield* this.scratch.createReadStream({ start: 0, autoClose: false });
    yield '</sst>';
  }
}
