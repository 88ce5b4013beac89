import type { Strings } from './types';

export const commonStrings = {} as const satisfies Strings;
