import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** An absolute path for one that is relative to the repository's root. */
export const fromRoot = path => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Runs Expo's command line without its calls to Expo's own servers. */
export function runExpo(args, { cwd = fromRoot('app'), env } = {}) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
