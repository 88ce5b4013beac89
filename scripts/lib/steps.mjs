import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a shell command from the project's root with its output shown; says whether it passed. */
export function passes(title, command) {
  console.log(`\n▶ ${title}`);
  const started = Date.now();
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit' });
  console.log(
    `${status === 0 ? '✔' : '✘'} ${title} (${Math.round((Date.now() - started) / 1000)} s)`
  );
  return status === 0;
}

export function step(title, command) {
  if (!passes(title, command)) process.exit(1);
}

/** Does `work` unless `stamp` shows that it was last done on the same `inputs` (files or folders). */
export async function whenChanged({ inputs, stamp }, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(readFileSync(join(root, file)));
  const digest = hash.digest('hex');

  const stampPath = join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  rmSync(stampPath, { force: true });
  await work();
  mkdirSync(dirname(stampPath), { recursive: true });
  writeFileSync(stampPath, digest);
}

function filesIn(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter(name => !/^(\.|(node_modules|__tests__|android|ios)$)/.test(name))
    .sort()
    .flatMap(name => filesIn(join(path, name)));
}
