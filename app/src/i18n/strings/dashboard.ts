import type { Strings } from './types';

export const dashboardStrings = {} as const satisfies Strings;
