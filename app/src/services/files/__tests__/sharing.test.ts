import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearSharedFiles, shareFile, sharePdf } from '..';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** What the share sheet found at the address that it was given. */
let shared;

const filesIn = (folder = Paths.cache) =>
  folder.list().flatMap(entry => (entry instanceof Directory ? filesIn(entry) : entry.name));

function printedFile(html) {
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, `${html}.pdf`);
  file.create();
  file.write(`PDF of ${html}`);
  return { uri: file.uri };
}

beforeEach(() => {
  jest.useFakeTimers();
  clearSharedFiles();
  shared = [];
  shareAsync.mockReset().mockImplementation(async (uri, options) => {
    const file = new File(uri);
    shared.push({ name: file.name, content: file.textSync(), ...options });
  });
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => printedFile(html));
});
afterEach(() => jest.useRealTimers());

test('shares a file under its name and type, then clears it from the cache', async () => {
  await shareFile('leads.csv', Uint8Array.from([0x61, 0x2c, 0x62]));

  expect(shared).toMatchObject([
    {
      name: 'leads.csv',
      content: 'a,b',
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    },
  ]);
  // On Android the chosen app reads the file after the sheet has closed.
  expect(filesIn()).toEqual(Platform.OS === 'android' ? ['leads.csv'] : []);
  jest.runAllTimers();
  expect(filesIn()).toEqual([]);
});

test('prints on A4 and shares the PDF under the report’s name', async () => {
  await sharePdf('leads.pdf', 'list', 'landscape');
  await sharePdf('summary.pdf', 'charts', 'portrait');

  expect(printToFileAsync.mock.calls.flat()).toEqual([
    { html: 'list', width: 842, height: 595, textZoom: 100 },
    { html: 'charts', width: 595, height: 842, textZoom: 100 },
  ]);
  expect(shared[0]).toMatchObject({
    name: 'leads.pdf',
    content: 'PDF of list',
    UTI: 'com.adobe.pdf',
  });
  clearSharedFiles();
  expect(filesIn()).toEqual([]);
});

test('prints one at a time, and gives up on a print that hangs', async () => {
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const hung = sharePdf('a.pdf', 'a', 'portrait').catch(error => error.message);
  const next = sharePdf('b.pdf', 'b', 'portrait');
  await jest.advanceTimersByTimeAsync(1000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  await next;
  expect(await hung).toBe('Printing timed out');
  expect(shared).toMatchObject([{ name: 'b.pdf' }]);
});

test('removes a PDF that is finished after its print was given up', async () => {
  let finish;
  printToFileAsync.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  const failed = expect(sharePdf('a.pdf', 'a', 'portrait')).rejects.toThrow('Printing timed out');
  await jest.runAllTimersAsync();
  await failed;

  finish(printedFile('a'));
  await jest.runAllTimersAsync();
  expect(filesIn()).toEqual([]);
});

test('leaves nothing behind after a cancel or a failure', async () => {
  const cancel = new AbortController();
  const printing = sharePdf('a.pdf', 'a', 'portrait', cancel.signal);
  cancel.abort();
  await printing;
  expect(shareAsync).not.toHaveBeenCalled();

  shareAsync.mockRejectedValue(new Error('Another share is open'));
  await expect(shareFile('a.csv', 'a')).rejects.toThrow('Another share is open');

  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('The disk is full'));
  await expect(sharePdf('b.pdf', 'b', 'portrait')).rejects.toThrow('The disk is full');
  expect(filesIn()).toEqual([]);
});
