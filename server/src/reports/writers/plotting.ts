import { DAY_MS } from '@clinic-crm/core/time';

import { amountOf, type Row } from '../model/report';

/** The longest bar of a column, and 1 when all are empty. */
export const peakOf = (rows: Row[], column: number): number =>
  rows.reduce((most, row) => Math.max(most, amountOf(row[column])), 1);

/** Whether a trend's rows are months, and not days or weeks. */
export const isMonthly = (rows: Row[]): boolean =>
  amountOf(rows.at(-1)?.[0]) - amountOf(rows[0]?.[0]) > rows.length * 14 * DAY_MS;
