import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { offerRetry } from '../api/api';
import { createApiClient } from '../api/apiClient';
import { ApiFailure } from '../api/apiFailure';
import { clearSharedFiles } from '../files';
import { ReplicaDatabase } from '../replica/database';
import { openExpoSqlite } from '../replica/expoSqlite';
import { OpenInOtherTab } from '../replica/otherTab';
import { wipeCopy, type CopyOwner } from '../replica/replica';

import { SyncEngine } from './engine';
import { LiveLink } from './liveLink';
import { systemClock } from './systemClock';
import { httpTransport } from './transport';

export interface SyncAccount extends CopyOwner {
  token: string;
  deviceId: string;
}

export interface RunningSync {
  engine: SyncEngine;
  link: Pick<LiveLink, 'view'>;
}

let database: Promise<ReplicaDatabase> | undefined;
let current: AbortController | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function openDatabase(): Promise<ReplicaDatabase> {
  database ??= openExpoSqlite()
    .then(driver => ReplicaDatabase.open(driver))
    .catch((error: unknown) => {
      database = undefined;
      throw error;
    });
  return database;
}

/** Opening and wiping each take several transactions, which must not interleave. */
function withDatabase<T>(work: (opened: ReplicaDatabase) => Promise<T>): Promise<T> {
  const result = lastTurn.then(openDatabase).then(work);
  lastTurn = result.catch(() => undefined);
  return result;
}

/** Opens the member's copy and keeps it in step, until `run` is aborted or the copy is wiped. */
export async function startDeviceSync(
  account: SyncAccount,
  run: AbortController
): Promise<RunningSync | null> {
  current?.abort();
  current = run;
  const engine = await withDatabase(opened =>
    SyncEngine.open({
      database: opened,
      member: account,
      transport: httpTransport(createApiClient({ connection: () => account, newKey: randomUUID })),
      clock: systemClock,
      randomId: randomUUID,
    })
  );
  if (run.signal.aborted) return null;

  const link = new LiveLink(engine, account);
  const stopWatching = watchDevice(engine, account.serverUrl);
  run.signal.addEventListener('abort', () => {
    stopWatching();
    link.close();
    engine.stop();
  });
  engine.on('change', ({ erased }) => {
    if (erased.length > 0) clearSharedFiles();
  });
  engine.on('slow', () => {
    void offerRetry(new ApiFailure('timeout')).then(retry => (retry ? engine.syncNow() : null));
  });
  engine.wake();
  return { engine, link };
}

/** Stops syncing and wipes the copy. Unsent work waits for its member, unless they have left. */
export async function wipeDeviceCopy(formerMember?: CopyOwner): Promise<void> {
  current?.abort();
  try {
    await withDatabase(opened => wipeCopy(opened, formerMember));
  } catch (error) {
    // That tab shares the session, so it is refused and wipes the copy itself.
    if (!(error instanceof OpenInOtherTab)) throw error;
  }
}

function watchDevice(engine: SyncEngine, serverUrl: string): () => void {
  // Left alone, NetInfo probes a third party. The engine's own requests tell what is reachable.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(() => engine.wake({ retry: true }));
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') engine.wake({ retry: true });
  });
  return () => {
    stopNetInfo();
    foreground.remove();
  };
}
