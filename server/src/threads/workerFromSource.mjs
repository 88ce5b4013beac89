// A thread does not inherit its parent's TypeScript loader, so from source it brings its own.
import { argv } from 'node:process';

import { register } from 'tsx/esm/api';

register();
await import(argv[2]);
