import { describeProblem, type Problem, type ProblemCode, type ProblemDetails } from './catalog';

export type RefusalStatus = 400 | 401 | 402 | 403 | 404 | 409 | 410 | 413 | 415 | 429 | 503 | 507;

interface RefusalParts {
  details?: ProblemDetails;
  /** What is wrong with each input field. */
  fields?: Record<string, Problem>;
}

/** A rule's "no". The server answers with it, and the app shows it, in the member's language. */
export class Refusal extends Error implements Problem {
  readonly details?: ProblemDetails;
  readonly fields?: Record<string, Problem>;

  constructor(
    readonly status: RefusalStatus,
    readonly code: ProblemCode,
    { details, fields }: RefusalParts = {}
  ) {
    // Without its details, which may quote a patient's data into a log.
    super(describeProblem({ code }, 'en'));
    this.details = details;
    this.fields = fields;
  }
}

/** A 400 that belongs beside one field. */
export function refuseField(field: string, code: ProblemCode, details?: ProblemDetails): Refusal {
  return new Refusal(400, code, { details, fields: { [field]: { code, details } } });
}
