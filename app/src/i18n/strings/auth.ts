import type { Strings } from './types';

export const authStrings = {} as const satisfies Strings;
