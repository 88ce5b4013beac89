import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const handle = new Sqlite(workerData as string, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort?.on('message', () => {
  try {
    handle.pragma('wal_checkpoint(PASSIVE)');
  } catch {
    // As on a full disk, which writes report. The journal keeps its pages for the next pass.
  }
  parentPort?.postMessage('done');
});
