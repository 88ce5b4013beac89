import { object } from 'yup';

import { dayField, problem } from '../schemas';

/** The last day of a period, beside a `from` field. */
export const lastDayField = () =>
  dayField().test('order', problem('period_reversed'), (to, { parent }) => {
    const { from } = parent as { from?: unknown };
    return typeof from !== 'string' || to === undefined || from <= to;
  });

export const periodSchema = object({ from: dayField().required(), to: lastDayField().required() });
