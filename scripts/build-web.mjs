// Builds the web app into dist/web, for the server to serve under /app/.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const appDir = fileURLToPath(new URL('../app', import.meta.url));
const webDir = fileURLToPath(new URL('../dist/web', import.meta.url));
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', webDir], {
  cwd: appDir,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_PATH: '/app' },
});
