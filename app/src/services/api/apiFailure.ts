import { describeProblem, Refusal } from '@clinic-crm/core/problems';
import type { ErrorAnswer } from '@clinic-crm/core/sync';

import { currentLanguage, translate } from '@/i18n';

/** A call that did not succeed. Its message is ready to show. */
export class ApiFailure extends Error {
  readonly code?: string;
  /** What is wrong with each input field, in the server's words. */
  readonly fields?: Record<string, string>;

  constructor(
    readonly kind: 'refused' | 'unreachable' | 'timeout',
    readonly status?: number,
    /** Missing when something other than our server, such as a proxy, answered. */
    readonly answer?: ErrorAnswer
  ) {
    super(
      kind === 'refused'
        ? (answer?.error.message ?? translate('shell.unexpectedAnswer', { status: String(status) }))
        : translate(`shell.${kind}`)
    );
    this.code = answer?.error.code;
    this.fields = answer?.error.fields;
  }
}

/** Any caught error, in words for the member. */
export function describeError(error: unknown): string {
  if (error instanceof ApiFailure) return error.message;
  if (error instanceof Refusal) return describeProblem(error, currentLanguage());
  return translate('shell.unexpected');
}
