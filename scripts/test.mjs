import { passes, step } from './lib/steps.mjs';
import { installTestPrograms } from './lib/testPrograms.mjs';

const CHECKS = {
  format: 'prettier --check .',
  types: 'tsc -p core && tsc -p server && tsc -p app && tsc -p bench',
  lint: 'npm run lint --silent',
  imports: 'depcruise core server app bench e2e',
  unused: 'knip',
  unit: 'vitest run',
  native: 'npm test --workspace app --silent',
  bundles: 'node scripts/check-native.mjs',
  browser: 'playwright test',
};

const asked = process.argv.slice(2);
const unknown = asked.filter(name => !(name in CHECKS));
if (unknown.length > 0) {
  console.error(
    `No such check: ${unknown.join(', ')}. Choose from: ${Object.keys(CHECKS).join(', ')}.`
  );
  process.exit(1);
}

installTestPrograms();
step('Preparing', 'npm run build --silent');

const chosen = asked.length > 0 ? asked : Object.keys(CHECKS);
const failed = chosen.filter(name => !passes(name, CHECKS[name]));
if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
console.log(`\nchecks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exit(failed.length > 0 ? 1 : 0);
