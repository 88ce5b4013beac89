export interface DeflatedFile {
  /** ASCII. */
  path: string;
  /** The size and CRC-32 are those of the content before compression. */
  size: number;
  checksum: number;
  chunks: Buffer[];
}

const SIGNATURE = { file: 0x04034b50, directory: 0x02014b50, end: 0x06054b50 };
const VERSION = 20;
const DEFLATE = 8;
/** 1980-01-01, the date that Excel also gives to a workbook's parts. */
const DOS_EPOCH = 0x21;

function littleEndian(bytesEach: number, values: number[]): Buffer {
  const bytes = Buffer.alloc(bytesEach * values.length);
  values.forEach((value, index) => bytes.writeUIntLE(value, index * bytesEach, bytesEach));
  return bytes;
}

const shorts = (...values: number[]) => littleEndian(2, values);
const longs = (...values: number[]) => littleEndian(4, values);
const lengthOf = (pieces: Buffer[]) => pieces.reduce((sum, { length }) => sum + length, 0);

/** A ZIP archive of this file alone, with no flags, extra fields, comments or attributes. */
export function loneFileZip({ path, size, checksum, chunks }: DeflatedFile): Buffer {
  const name = Buffer.from(path);
  const description = [
    shorts(VERSION, 0, DEFLATE, 0, DOS_EPOCH),
    longs(checksum, lengthOf(chunks), size),
    shorts(name.length, 0),
  ];
  const file = [longs(SIGNATURE.file), ...description, name, ...chunks];
  const directory = [
    longs(SIGNATURE.directory),
    shorts(VERSION),
    ...description,
    shorts(0, 0, 0),
    longs(0, 0),
    name,
  ];
  const end = [
    longs(SIGNATURE.end),
    shorts(0, 0, 1, 1),
    longs(lengthOf(directory), lengthOf(file)),
    shorts(0),
  ];
  return Buffer.concat([...file, ...directory, ...end]);
}
