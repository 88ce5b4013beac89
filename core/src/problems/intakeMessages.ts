import type { Messages } from './messages';

export const intakeMessages = {} as const satisfies Messages;
