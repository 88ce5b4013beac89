import type { Strings } from './types';

export const funnelStrings = {} as const satisfies Strings;
