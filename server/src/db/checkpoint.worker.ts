import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const handle = new Sqlite(workerData as string, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort?.on('message', () => {
  handle.pragma('wal_checkpoint(PASSIVE)');
  parentPort?.postMessage('copied');
});
