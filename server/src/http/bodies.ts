import { Refusal } from '@clinic-crm/core/problems';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import type { BodyKind } from './route';

export const BODY_LIMIT = 256 * 1024;
const JSON_LIMITS = { depth: 16, values: 2000 };

/** Checked on the text, so that no parser or schema spends time on a body built to be slow. */
function isTooComplex(json: string): boolean {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let index = 0; index < json.length; index++) {
    const char = json[index];
    if (inString && char === '\\') index++;
    else if (char === '"') inString = !inString;
    else if (inString) continue;
    else if (char === '{' || char === '[') depth++;
    else if (char === '}' || char === ']') depth--;
    else if (char === ',') values++;
    if (depth > JSON_LIMITS.depth || values > JSON_LIMITS.values) return true;
  }
  return false;
}

function acceptJson(scope: FastifyInstance): void {
  const parse = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name this type on a DELETE that has no body.
      if (text === '') done(null, undefined);
      else if (isTooComplex(text))
        done(new Refusal(400, 'body_too_complex', { details: JSON_LIMITS }));
      else void parse(request, text, done);
    }
  );
}

/** Makes a scope read one kind of body, and answer 415 to the others. */
export async function acceptBodies(scope: FastifyInstance, kind: BodyKind): Promise<void> {
  scope.removeAllContentTypeParsers();
  if (kind === 'json') acceptJson(scope);
  if (kind === 'form') await scope.register(formbody);
  if (kind === 'multipart') await scope.register(multipart);
  if (kind === 'raw') {
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
  }
}
