import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { root } from './steps.mjs';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its calls to Expo's own servers. */
export function runExpo(args, { cwd = join(root, 'app'), env } = {}) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
