import type { Messages } from './messages';

export const reportMessages = {} as const satisfies Messages;
