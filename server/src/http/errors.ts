import { languageOf } from '@clinic-crm/core/labels';
import type { Language } from '@clinic-crm/core/model';
import { describeProblem, Refusal, type Problem } from '@clinic-crm/core/problems';
import type { ErrorAnswer } from '@clinic-crm/core/sync';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { codeOf, storageRefusal } from '../db/faults';

import { leadShape, listOf, mapOf, objectShape, TEXT } from './shapes';

type Evidence = Omit<ErrorAnswer, 'error'>;

/** A refusal that comes with the rows which caused it. */
export class Conflict extends Refusal {
  constructor(
    { status, code }: Refusal,
    readonly evidence: Evidence
  ) {
    super(status, code);
  }
}

export const errorShape = objectShape<ErrorAnswer>({
  error: objectShape<ErrorAnswer['error']>({ code: TEXT, message: TEXT, fields: mapOf(TEXT) }),
  lead: leadShape,
  matches: listOf(leadShape),
});

export const requestLanguage = (request: FastifyRequest): Language =>
  languageOf(request.headers['accept-language']);

/** Fastify and its plugins refuse some requests before a handler sees them. */
function frameworkRefusal(error: Error, request: FastifyRequest): Refusal | undefined {
  const status = 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) {
    return new Refusal(413, 'body_too_large', { details: { max: request.routeOptions.bodyLimit } });
  }
  if (status === 415 || status === 406) return new Refusal(415, 'unsupported_body');
  if (codeOf(error) === 'FST_ERR_CTP_INVALID_JSON_BODY') return new Refusal(400, 'invalid_json');
  return status >= 400 && status < 500 ? new Refusal(400, 'malformed_request') : undefined;
}

function answerFor({ fields, ...problem }: Problem & Pick<Refusal, 'fields'>, language: Language) {
  const worded = Object.entries(fields ?? {}).map(
    ([name, each]) => [name, describeProblem(each, language)] as const
  );
  return {
    code: problem.code,
    message: describeProblem(problem, language),
    ...(fields && { fields: Object.fromEntries(worded) }),
  };
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const refusal =
    error instanceof Refusal ? error : (frameworkRefusal(error, request) ?? storageRefusal(error));
  const status = refusal?.status ?? 500;
  if (status >= 500) request.log.error({ err: error }, refusal?.code ?? 'request failed');

  const answer: ErrorAnswer = {
    error: answerFor(refusal ?? { code: 'server_fault' }, requestLanguage(request)),
    ...(refusal instanceof Conflict && refusal.evidence),
  };
  // The handler may have been about to send a file.
  reply.removeHeader('content-disposition');
  void reply.code(status).type('application/json; charset=utf-8').send(answer);
}
