import type { Language } from '../model';

import { accountMessages } from './accountMessages';
import { fieldMessages } from './fieldMessages';
import { intakeMessages } from './intakeMessages';
import { leadMessages } from './leadMessages';
import { reportMessages } from './reportMessages';
import { requestMessages } from './requestMessages';

const MESSAGES = {
  ...fieldMessages,
  ...leadMessages,
  ...requestMessages,
  ...accountMessages,
  ...reportMessages,
  ...intakeMessages,
};

export type ProblemCode = keyof typeof MESSAGES;
export type ProblemDetails = Record<string, string | number>;

/** Something wrong, in no language yet. */
export interface Problem {
  code: ProblemCode;
  details?: ProblemDetails;
}

export const isProblemCode = (code: string): code is ProblemCode => Object.hasOwn(MESSAGES, code);

export function describeProblem({ code, details }: Problem, language: Language): string {
  const [english, portuguese] = MESSAGES[code];
  const message: string = language === 'en' ? english : portuguese;
  return message.replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name] ?? ''));
}
