import type { Strings } from './types';

export const leadsStrings = {} as const satisfies Strings;
