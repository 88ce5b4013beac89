// How JSZip holds the entries of an archive that it has loaded, which it writes out as they are.
declare module 'jszip/lib/compressedObject.js' {
  const CompressedObject: new (
    compressedSize: number,
    size: number,
    crc32: number,
    compression: object,
    data: Buffer
  ) => Uint8Array;
  export default CompressedObject;
}

declare module 'jszip/lib/compressions.js' {
  export const DEFLATE: object;
}
