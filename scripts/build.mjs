import { step, whenChanged } from './lib/steps.mjs';

const shared = ['package.json', 'package-lock.json', 'core', 'scripts'];

await whenChanged({ inputs: [...shared, 'server'], stamp: 'dist/.server-built' }, () =>
  step('Building the server', 'node scripts/build-server.mjs')
);
await whenChanged({ inputs: [...shared, 'app'], stamp: 'dist/.web-built' }, () =>
  step('Building the web app (about a minute)', 'node scripts/build-web.mjs')
);
