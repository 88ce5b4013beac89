import type { Strings } from './types';

export const reportsStrings = {} as const satisfies Strings;
