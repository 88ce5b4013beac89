import type { Strings } from './types';

export const whatsappStrings = {} as const satisfies Strings;
