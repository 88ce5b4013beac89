import { pino, type DestinationStream, type Logger } from 'pino';

import { codeOf } from './db/faults';

/** An error's message can quote a query's values or a body, so only its kind and place are kept. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.split(error.message)
    .at(-1)
    ?.match(/(?<=^ {4}at ).+/gm);
  return { type: error.name, code: codeOf(error), frames };
}

/**
 * Drops the lines that cannot be written, and carries on once they can. On a full disk, pino's own
 * stream throws and then hangs the process by retrying at exit.
 */
const standardOutput = (): DestinationStream => process.stdout.on('error', () => undefined);

export const createLog = (level: string, stream = standardOutput()): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      // Fastify's own messages would otherwise carry the URL, with its query.
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
    },
    stream
  );
