import type { Strings } from './types';

export const importsStrings = {} as const satisfies Strings;
