import type { Strings } from './types';

export const settingsStrings = {} as const satisfies Strings;
