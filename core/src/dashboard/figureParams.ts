import { parseInput } from '../schemas';
import type { Period } from '../time';

import { filterFields, type LeadFilters } from './filters';
import { periodSchema } from './periodSchema';

/** What a set of figures is about. */
export interface FigureScope {
  period: Period;
  filters: LeadFilters;
}

/** A scope as plain strings, for a link or a query. */
export type FigureParams = Period & Partial<Record<keyof LeadFilters, string>>;

export function toFigureParams({ period, filters }: FigureScope): FigureParams {
  const { ownerId, source, examId, imported } = filters;
  return {
    ...period,
    ...(ownerId && { ownerId }),
    ...(source && { source }),
    ...(examId && { examId }),
    ...(imported !== undefined && { imported: String(imported) }),
  };
}

const paramsSchema = periodSchema.shape(filterFields);

/** Throws a `Refusal` for params that were edited into nonsense. */
export function readFigureParams(params: unknown): FigureScope {
  const { from, to, ...filters } = parseInput(paramsSchema, params);
  return { period: { from, to }, filters };
}
