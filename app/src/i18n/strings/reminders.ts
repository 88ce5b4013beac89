import type { Strings } from './types';

export const remindersStrings = {} as const satisfies Strings;
