export interface PickedFile {
  name: string;
  size: number | undefined;
  /** What goes into the multipart form. */
  part: Blob;
  /** Deletes the app's copy, which holds patient data. */
  discard: () => void;
}
