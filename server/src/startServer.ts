import type { AddressInfo } from 'node:net';

import { toInstant } from '@clinic-crm/core/time';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';

import { clinicStores } from './db/clinicStore';
import { openDatabase } from './db/database';
import { createHttpServer, serveRoutes } from './http/httpServer';
import type { Route } from './http/route';
import { periodicJobs } from './jobs/periodicJobs';
import { scheduleJobs } from './jobs/schedule';
import { createLog } from './logging';
import { reconcileErasures } from './privacy/erasure';
import { Realtime } from './realtime/realtime';
import { allRoutes } from './routeTable';
import type { Services, Unscoped } from './services';
import type { Settings } from './settings';
import { checkEncoding, listeningFault, openingFault } from './startFaults';

export interface ServerOptions {
  /** The clock, in milliseconds since 1970. */
  now?: () => number;
  logStream?: DestinationStream;
}

export interface RunningServer extends Unscoped {
  url: string;
  app: FastifyInstance;
  services: Services;
  routes: Route[];
  /** Runs each periodic job once, without waiting for its turn. */
  runJobs: () => Promise<void>;
  /** Finishes the requests under way, then lets go of everything. */
  close: () => Promise<void>;
}

/** How long a stop waits for requests that are still under way. */
const DRAIN_MS = 10_000;

async function drain(app: FastifyInstance): Promise<void> {
  // A connection that is busy now would otherwise stay open, idle, once it has its answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  { now: clock = Date.now, logStream }: ServerOptions = {}
): Promise<RunningServer> {
  const now = () => toInstant(clock());
  const log = createLog(settings.logLevel, logStream);
  const connection = await openDatabase(settings).catch((error: unknown) => {
    throw openingFault(settings, error);
  });
  const app = createHttpServer(settings, log);
  const realtime = new Realtime(app.server, connection, now, log);
  const unscoped = {
    db: connection.db,
    storeOf: clinicStores(connection, { now, announce: realtime.announce }),
  };

  const port = () => (app.server.address() as AddressInfo | null)?.port ?? settings.port;
  const releases: (() => unknown)[] = [];
  const services: Services = {
    settings,
    log,
    sockets: realtime,
    now,
    publicUrl: () => settings.publicUrl ?? `http://localhost:${port()}`,
    onClose: release => releases.push(release),
    scrub: () =>
      connection
        .scrub()
        .catch((err: unknown) => log.error({ err }, 'erased rows are still in the files')),
  };

  async function stop(): Promise<void> {
    await Promise.all([drain(app), realtime.close()]);
    for (const release of releases) await release();
    await connection.close();
  }

  try {
    await checkEncoding(connection);
    await reconcileErasures(unscoped, settings.dataDir);
    await services.scrub();
    const routes = allRoutes(services);
    await serveRoutes(app, routes, services, unscoped);
    const url = await app
      .listen({ host: settings.host, port: settings.port })
      .catch((error: unknown) => {
        throw listeningFault(settings, error);
      });
    const jobs = scheduleJobs(periodicJobs(services, unscoped, realtime), log);
    services.onClose(() => jobs.stop());

    let stopping: Promise<void> | undefined;
    const close = () => (stopping ??= stop());
    return { ...unscoped, url, app, services, routes, runJobs: () => jobs.runAll(), close };
  } catch (error) {
    await stop();
    throw error;
  }
}
