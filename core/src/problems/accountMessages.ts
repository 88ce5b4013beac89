import type { Messages } from './messages';

export const accountMessages = {} as const satisfies Messages;
