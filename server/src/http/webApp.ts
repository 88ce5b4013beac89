import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PREFIX = '/app/';
const PAGE = 'index.html';

/** The build puts a content hash in the name of each file that it may never change. */
const isHashed = (path: string) => /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/.test(path);

/** An address inside the app, such as an invite link, which the page itself will route. */
const isAppScreen = (path: string) => extname(path) === '';

/** Serves the web build, if there is one. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  if (!existsSync(join(webDir, PAGE))) {
    app.log.warn('there is no web build, so only the API is served');
    return;
  }
  for (const url of ['/', '/app']) app.get(url, (_, reply) => reply.redirect(PREFIX));

  await app.register(staticFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'cache-control',
        isHashed(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
      );
    },
  });
  app.get<{ Params: { '*': string } }>(`${PREFIX}*`, (request, reply) =>
    reply.sendFile(isAppScreen(request.params['*']) ? PAGE : request.params['*'])
  );
}
