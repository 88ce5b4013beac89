import { fileTypeOf, PAPER, type Orientation } from '@clinic-crm/core/reports';
import { MINUTE_MS } from '@clinic-crm/core/time';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintResult } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Android's sheet closes before the chosen app has read the file, so the file stays a while. */
const ANDROID_GRACE_MS = 5 * MINUTE_MS;
const PRINT_TIMEOUT_MS = 2 * MINUTE_MS;
const SHARED_FOLDER = 'shared';
/** Where expo-print writes. */
const PRINT_FOLDER = 'Print';

function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Removes the files that a share left behind, as when the app was closed under the sheet. */
export function clearSharedFiles(): void {
  for (const name of [SHARED_FOLDER, PRINT_FOLDER]) remove(new Directory(Paths.cache, name));
}

async function share(name: string, fill: (file: File) => void | Promise<void>): Promise<void> {
  // A folder for each share, since the receiver sees the file's own name.
  const folder = new Directory(Paths.cache, SHARED_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    await fill(file);
    await shareAsync(file.uri, { ...fileTypeOf(name), dialogTitle: name });
  } catch (error) {
    remove(folder);
    throw error;
  }
  if (Platform.OS === 'android') setTimeout(() => remove(folder), ANDROID_GRACE_MS);
  else remove(folder);
}

/** Opens the share sheet on a file, whose type follows from its extension. */
export function shareFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  return share(name, file => {
    file.create();
    file.write(content);
  });
}

let lastPrint: Promise<unknown> = Promise.resolve();

const removePrinted = ({ uri }: FilePrintResult) => remove(new File(uri));

/** Overlapping calls hang on Android, so each waits for the one before. */
function printInTurn(html: string, orientation: Orientation): Promise<FilePrintResult> {
  const print = () => {
    // The layout has its own margins and page breaks, which Android's font scale would upset.
    const printed = printToFileAsync({ html, ...PAPER[orientation], textZoom: 100 });
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        // A print cannot be stopped, so its file may still come.
        printed.then(removePrinted).catch(() => undefined);
        reject(new Error('Printing timed out'));
      }, PRINT_TIMEOUT_MS);
    });
    return Promise.race([printed, timeout]).finally(() => clearTimeout(timer));
  };
  const turn = lastPrint.then(print, print);
  lastPrint = turn;
  return turn;
}

/** Turns a print layout into a PDF and opens the share sheet on it, unless cancelled meanwhile. */
export async function sharePdf(
  name: string,
  html: string,
  orientation: Orientation,
  signal?: AbortSignal
): Promise<void> {
  const printed = await printInTurn(html, orientation);
  try {
    if (!signal?.aborted) await share(name, file => new File(printed.uri).move(file));
  } finally {
    removePrinted(printed);
  }
}
