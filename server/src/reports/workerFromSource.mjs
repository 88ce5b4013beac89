// A thread does not inherit its parent's TypeScript loader, so from source it brings its own.
import { register } from 'tsx/esm/api';

register();
await import('./report.worker.ts');
