import {
  ObjectSchema,
  Schema,
  ValidationError,
  type AnyObject,
  type AnySchema,
  type InferType,
} from 'yup';

import { Refusal, type Problem } from '../problems';

/** The problem behind one of yup's errors. Its own English messages, which quote the input, are never shown. */
export function problemOf(error: {
  type?: string;
  message?: string;
  params?: Record<string, unknown>;
}): Problem {
  const { type, message, params } = error;
  if (message?.startsWith('{"code"')) return JSON.parse(message) as Problem;
  if (type === 'required' || type === 'optionality' || type === 'nullable')
    return { code: 'required' };
  if (type === 'typeError') return { code: 'wrong_type', details: { type: String(params?.type) } };
  return { code: 'invalid_value' };
}

const MAX_DEPTH = 8;

/** Drops what makes yup itself throw: keys such as `toString`, and nesting that no input has. */
export function tameJson(input: unknown, depth = 0): unknown {
  if (typeof input !== 'object' || input === null) return input;
  if (depth === MAX_DEPTH) return null;
  if (Array.isArray(input)) return input.map(item => tameJson(item, depth + 1));
  const entries = Object.entries(input).filter(([name]) => !(name in Object.prototype));
  return Object.fromEntries(entries.map(([name, value]) => [name, tameJson(value, depth + 1)]));
}

const MOST_NARROWINGS = 50;
const narrowings = new WeakMap<AnySchema, Map<string, AnySchema>>();

/** A `test` on an optional field is never asked about its absence: say that with `when`. */
const mayBeLeftOut = (field: unknown): boolean =>
  field instanceof Schema &&
  field.spec.optional &&
  field.deps.length === 0 &&
  field.getDefault() === undefined;

/** An edit names one or two of a dozen fields, and yup spends as long on each absent one. */
function narrowedTo<S extends AnySchema>(schema: S, input: unknown): S {
  if (!(schema instanceof ObjectSchema) || typeof input !== 'object' || input === null)
    return schema;
  const { fields } = schema as ObjectSchema<AnyObject>;
  const names = Object.keys(fields);
  const needed = names.filter(name => name in input || !mayBeLeftOut(fields[name]));
  if (needed.length === names.length) return schema;

  const known = narrowings.get(schema) ?? new Map<string, AnySchema>();
  const narrowed = known.get(needed.join()) ?? schema.pick(needed);
  if (known.size < MOST_NARROWINGS) narrowings.set(schema, known.set(needed.join(), narrowed));
  return narrowed as S;
}

/** Returns the clean input without unknown keys, or throws a 400 that names each bad field. */
export function parseInput<S extends AnySchema>(schema: S, input: unknown): InferType<S> {
  try {
    return narrowedTo(schema, input).validateSync(tameJson(input), {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, Problem> = {};
    for (const each of error.inner) fields[each.path || 'body'] ??= problemOf(each);
    throw new Refusal(400, 'invalid_input', {
      fields,
      details: { fields: Object.keys(fields).join(', ') },
    });
  }
}
