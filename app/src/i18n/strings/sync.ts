import type { Strings } from './types';

export const syncStrings = {} as const satisfies Strings;
