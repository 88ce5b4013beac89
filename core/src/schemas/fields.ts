import { boolean, number, string } from 'yup';

import { LIMITS } from '../model';
import { readPhone } from '../phones';
import type { ProblemCode, ProblemDetails } from '../problems';
import { storableText } from '../text';
import { isDay, toInstant } from '../time';

/** A yup message in no language yet; `problemOf` reads it back. */
export const problem = (code: ProblemCode, details?: ProblemDetails): string =>
  JSON.stringify({ code, details });

/** Left alone, yup would turn a number or a boolean into text. */
export const stringField = () =>
  string().transform((value: unknown, original: unknown) =>
    typeof original === 'string' ? value : original
  );

const mapText = (change: (text: string) => string) => (value: unknown) =>
  typeof value === 'string' ? change(value) : value;

/** Free text, trimmed, with LF line ends. */
export const textField = (max: number) =>
  stringField()
    .transform(mapText(text => storableText(text).replace(/\r\n?/g, '\n').trim()))
    .max(max, problem('too_long', { max }));

/** One line of text that is not blank when given. */
export const nameField = (max: number = LIMITS.name) =>
  textField(max)
    .transform(mapText(text => text.replace(/\s+/g, ' ')))
    .min(1, problem('required'));

export const idField = () =>
  stringField()
    .transform(mapText(id => id.toLowerCase()))
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, { message: problem('invalid_id') });

export const choiceField = <T extends string>(options: readonly T[]) =>
  stringField().oneOf(options, problem('not_an_option', { options: options.join(', ') }));

export const flagField = () => boolean();

export const countField = () =>
  number()
    .integer()
    .min(0)
    .max(2 ** 31 - 1);

/** Gives E.164. */
export const phoneField = () =>
  stringField()
    .transform(mapText(typed => readPhone(typed).phone ?? typed))
    .test('phone', (value, { createError }) => {
      const code = typeof value === 'string' ? readPhone(value).problem : undefined;
      return code === undefined || createError({ message: problem(code) });
    });

function isZonedTime(text: string): boolean {
  const hasShape = /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/.test(text);
  return hasShape && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

/** Takes ISO 8601 with any offset, and gives an `Instant`. */
export const instantField = () =>
  stringField()
    .transform(mapText(text => (isZonedTime(text) ? toInstant(Date.parse(text)) : text)))
    .test(
      'time',
      problem('invalid_time'),
      value => typeof value !== 'string' || isZonedTime(value)
    );

export const dayField = () =>
  stringField().test('day', problem('invalid_day'), value => value === undefined || isDay(value));
